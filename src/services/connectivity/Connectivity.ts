export interface Connectivity {
  /** Reports the present state, then each change. Returns a way to stop. */
  watch(listener: (isOnline: boolean) => void): () => void;
}
