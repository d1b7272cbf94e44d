import { type AxiosInstance, type AxiosResponse, create, isAxiosError, isCancel } from 'axios';

import { type ErrorCode, isErrorCode } from '@contract/api/errors';
import type { SessionEnd } from '@contract/api/events';

import { ApiError, isSessionEnd, unreachableError } from './api-error';

/** A call is a plain function that takes this first, as those in `account-calls.ts` do. */
export type Api = AxiosInstance;

export interface ApiOptions {
  url: string;
  /** A guest has none. */
  token?: string;
  onSessionEnd?: (reason: SessionEnd) => void;
}

const TIMEOUT_MS = 15_000;

/** For answers without the API's own error body, such as a proxy's. */
const BARE_STATUSES: Record<number, { code: ErrorCode; message: string }> = {
  401: { code: 'signed-out', message: 'Sign in again to carry on.' },
  404: { code: 'not-found', message: 'That could not be found.' },
  413: { code: 'too-large', message: 'That is too large to send.' },
  429: { code: 'rate-limited', message: 'Too many requests. Wait a moment and try again.' },
};

/** Null for a body that is not the API's error. A call that asked for bytes gets its error as bytes too. */
function readErrorBody(data: AxiosResponse['data']): ApiError | null {
  try {
    const body = data.byteLength === undefined ? data : JSON.parse(new TextDecoder().decode(data));
    return isErrorCode(body.code) ? new ApiError(body) : null;
  } catch {
    return null;
  }
}

function errorOf({ status, data }: AxiosResponse): ApiError {
  return (
    readErrorBody(data) ??
    new ApiError(
      BARE_STATUSES[status] ?? {
        code: 'unavailable',
        message: 'Sprueborn’s server is having trouble. Try again soon.',
      },
    )
  );
}

export function createApi({ url, token, onSessionEnd }: ApiOptions): Api {
  const api = create({
    baseURL: url,
    // The token must never follow an address that came in an answer or a link.
    allowAbsoluteUrls: false,
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  api.interceptors.response.use(
    (response) => {
      if (String(response.headers['content-type']).startsWith('text/html')) throw unreachableError();
      return response;
    },
    (cause: unknown) => {
      if (!isAxiosError(cause)) throw cause;
      const error = cause.response ? errorOf(cause.response) : unreachableError();
      if (isSessionEnd(error.code)) onSessionEnd?.(error.code);
      throw isCancel(cause) ? cause : error;
    },
  );
  return api;
}
