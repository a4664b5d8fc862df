/** An expected failure. Clients translate it by `code`; `message` is for developers. */
export class DomainError extends Error {
  /**
   * @param {string} code Stable snake_case identifier, such as `order_limit_reached`.
   * @param {string} message Technical description that names the parameters and values.
   * @param {{field?: string, cause?: unknown}} [details] `field` is the record field at fault.
   */
  constructor(code, message, {field, cause} = {}) {
    super(message, {cause});
    this.name = 'DomainError';
    this.code = code;
    this.field = field;
  }
}
