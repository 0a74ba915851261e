export interface NetworkMonitor {
  /** Reports the current state and every change. Returns a function that unsubscribes. */
  watchConnection(onChange: (isConnected: boolean) => void): () => void;
}
