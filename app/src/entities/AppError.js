/**
 * The one error type of the data layer. Screens map `code` to words; `message` is for developers and holds no user text.
 * Codes are the server's error codes, plus the client-side codes listed in docs/sync.md.
 */
export class AppError extends Error {
  /**
   * @param {string} code
   * @param {string} message
   * @param {{field?: string, status?: number, cause?: unknown}} [details] `status` is set only if the API server answered.
   */
  constructor(code, message, { field, status, cause } = {}) {
    super(message, { cause });
    this.name = "AppError";
    this.code = code;
    this.field = field;
    this.status = status;
  }
}
