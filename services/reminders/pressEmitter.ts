import type { NotificationPressListener } from './notificationScheduler';

export interface PressEmitter {
  emit(route: string): void;
  subscribe(listener: NotificationPressListener): () => void;
}

/** Passes presses to one listener, and buffers the latest press while there is no listener. */
export function createPressEmitter(): PressEmitter {
  let currentListener: NotificationPressListener | null = null;
  let bufferedRoute: string | null = null;

  function emit(route: string): void {
    bufferedRoute = currentListener ? null : route;
    currentListener?.(route);
  }

  function subscribe(listener: NotificationPressListener): () => void {
    currentListener = listener;
    if (bufferedRoute !== null) emit(bufferedRoute);
    return () => {
      if (currentListener === listener) currentListener = null;
    };
  }

  return { emit, subscribe };
}
