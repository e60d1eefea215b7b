export function useInsightGeneration(): void {}
