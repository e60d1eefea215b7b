export function useAutopay(): void {}
