export const REPAIR_STATEMENTS: string[] = [];
