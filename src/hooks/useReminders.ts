export function useReminders(): void {}
