/**
 * An error that the operator can be told about. `code` is `namespace.reason` and selects the
 * translated text, `details` holds its interpolation values, and `message` is for developers.
 */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}
