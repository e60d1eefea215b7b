/**
 * The photos that an open screen or a pending Undo needs, whether or not an expense has them.
 * They are kept in memory only: after the app is killed, nothing needs them.
 */
const references = new Set<{fileName: string}>();
const releaseListeners = new Set<() => void>();

/** Protects `fileName` from cleanup until the returned function is called. */
export function retainPhoto(fileName: string): () => void {
  const reference = {fileName};
  references.add(reference);
  return () => {
    references.delete(reference);
    releaseListeners.forEach(listener => listener());
  };
}

export function isPhotoRetained(fileName: string): boolean {
  return [...references].some(reference => reference.fileName === fileName);
}

/** Returns the function that unsubscribes. */
export function subscribeToPhotoReleases(listener: () => void): () => void {
  releaseListeners.add(listener);
  return () => releaseListeners.delete(listener);
}
