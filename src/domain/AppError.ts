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

export type SerializedAppError = Pick<AppError, 'code' | 'message' | 'details'>;

function hasAppErrorFields(error: unknown): error is SerializedAppError {
  return typeof error === 'object' && error !== null && 'code' in error && 'details' in error;
}

/** Returns `error` as plain data. Anything that is not an AppError gets the code `unexpected`. */
export function serializeError(error: unknown): SerializedAppError {
  return hasAppErrorFields(error)
    ? {code: error.code, message: error.message, details: error.details}
    : {code: 'unexpected', message: String(error), details: {}};
}
