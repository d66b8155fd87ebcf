export interface Haptics {
  signalSelection(): void;
  signalSuccess(): void;
}
