/**
 * Reports the completed `fraction`, from 0 to 1, of a long operation. The operation awaits it
 * between batches: it lets the screen update, and rejects with AppError `cancelled` to cancel.
 */
export type ReportProgress = (fraction: number) => Promise<void>;
