export interface NetworkAdapter {
  /** Reports whether the API answers, which is false on Wi-Fi without internet access. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  /** Checks now instead of at the next interval; subscribers receive the result. */
  refresh(): void;
}
