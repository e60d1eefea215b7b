export type ErrorDetails = Record<string, string | number>;

/**
 * An expected rejection. Screens choose their text by `code` and interpolate `details`;
 * `message` is for developers and is never displayed.
 */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: string;
  readonly details: ErrorDetails;

  constructor(code: string, message: string, details: ErrorDetails = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}
