// Predictable sign-in codes, so that WRONG_CODE is never the right one.

export const WRONG_CODE = '000000';

let lastCode = 100_000;

export const generateSignInCode = () => String(++lastCode);
export const getLastCode = () => String(lastCode);
