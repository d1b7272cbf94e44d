import type { ErrorCode } from '@contract/api/errors';

/** An answer that a route means to give. For a limit or a paid feature, throw a `TierError`. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
  }
}
