/** An error that becomes the response `{error: code, message, ...details}` with `httpStatus`. */
class HttpError extends Error {
  constructor(httpStatus, code, message, details = {}) {
    super(message);
    this.name = 'HttpError';
    this.httpStatus = httpStatus;
    this.code = code;
    this.details = details;
  }
}

module.exports = { HttpError };
