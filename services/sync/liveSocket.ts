export interface LiveSocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection could not be opened. */
  onClose(closeCode: number): void;
}

export interface LiveSocket {
  send(text: string): void;
  /** No handler is called afterwards. */
  close(): void;
}

/** Opens a WebSocket. It calls no handler before it returns. */
export type OpenLiveSocket = (url: string, handlers: LiveSocketHandlers) => LiveSocket;
