/** Every error that the API answers with, and its HTTP status. */
export const ERROR_STATUS = {
  'bad-request': 400,
  /** No token, or one that expired or was signed out. The device keeps its records. */
  'signed-out': 401,
  /** The one answer that clears an account's records from a device. */
  'account-deleted': 401,
  'identity-refused': 401,
  /** The tier does not allow it. */
  limit: 403,
  forbidden: 403,
  'not-found': 404,
  conflict: 409,
  /** The server has lost writes that this device saw. The device pulls and pushes everything again. */
  'unknown-cursor': 409,
  'receipt-taken': 409,
  'too-large': 413,
  'unsupported-type': 415,
  'receipt-refused': 422,
  'rate-limited': 429,
  internal: 500,
  /** This server has no credentials for that provider or store. */
  'not-set-up': 501,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && Object.hasOwn(ERROR_STATUS, code);
}
