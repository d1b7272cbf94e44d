import type { ErrorCode } from '@contract/api/errors';
import type { SessionEnd } from '@contract/api/events';
import type { Refusal } from '@contract/tiers';

/** `unreachable` stands for no answer at all: offline, a timeout, or a Wi-Fi sign-in page in the way. */
export type ApiErrorCode = ErrorCode | 'unreachable';

/** What every failed API call rejects with. Its message is fit to show. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Set when the plan does not allow the call. */
  readonly refusal: Refusal | undefined;

  constructor({ code, message, refusal }: { code: ApiErrorCode; message: string; refusal?: Refusal }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.refusal = refusal;
  }
}

export function unreachableError(): ApiError {
  return new ApiError({
    code: 'unreachable',
    message: 'Sprueborn’s server could not be reached. Check your connection and try again.',
  });
}

export function hasCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isSessionEnd(code: string): code is SessionEnd {
  return code === 'signed-out' || code === 'account-deleted';
}
