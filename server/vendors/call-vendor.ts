import { ApiError } from '../http/api-error';

const TIMEOUT_MS = 5000;
/** How both vendors say that they do not know a code, token or purchase. */
const UNKNOWN_STATUSES = [400, 404, 410];

export function vendorUnavailable(cause: unknown): ApiError {
  return new ApiError('unavailable', 'Apple or Google is not answering. Try again in a moment.', { cause });
}

/** The vendor's JSON, or null for something that it does not know. Any other failure is no verdict, and throws. */
export async function callVendor(url: string, request: RequestInit): Promise<object | null> {
  try {
    const response = await fetch(url, {
      ...request,
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const text = await response.text();
    if (UNKNOWN_STATUSES.includes(response.status)) return null;
    if (!response.ok) throw new Error(`${new URL(url).host} answered ${response.status}`);
    return text ? JSON.parse(text) : {};
  } catch (error) {
    throw vendorUnavailable(error);
  }
}

export function postForm(url: string, form: Record<string, string>): Promise<object | null> {
  return callVendor(url, { method: 'POST', body: new URLSearchParams(form) });
}
