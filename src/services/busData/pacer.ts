/** How long work may hold the JavaScript thread before touches and frames get a turn. */
const SLICE_MILLISECONDS = 24;

/** Gives a function for long work to await between its steps. It rejects once the work has been cancelled. */
export function createPacer(signal?: AbortSignal): () => Promise<void> {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart >= SLICE_MILLISECONDS) {
      // React Native's setImmediate is a microtask, which would let nothing else run.
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStart = Date.now();
    }
    if (signal?.aborted) throw new Error("The work was cancelled.");
  };
}
