/** Returns the `code` of the error that `callback` throws, or null when it returns. */
export function getThrownCode(callback) {
  try {
    callback();
    return null;
  } catch (error) {
    return error.code;
  }
}
