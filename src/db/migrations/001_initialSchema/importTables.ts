export const IMPORT_STATEMENTS: string[] = [];
