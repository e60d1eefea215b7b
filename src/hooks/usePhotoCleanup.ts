export function usePhotoCleanup(): void {}
