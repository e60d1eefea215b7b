export const INSIGHT_STATEMENTS: string[] = [];
