export const HOUSEHOLD_STATEMENTS: string[] = [];
