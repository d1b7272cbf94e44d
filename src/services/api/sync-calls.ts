import { ERROR_STATUS } from '@contract/api/errors';
import type { PullAnswer, Push, PushAnswer } from '@contract/api/sync.schema';

import { unreachableError } from './api-error';
import type { Api } from './client';

/** A full page or batch can take a while on a weak signal. */
const TIMEOUT_MS = 45_000;

export async function pullRecords(api: Api, since: string | undefined): Promise<PullAnswer> {
  return (await api.get<PullAnswer>('/sync', { params: { since }, timeout: TIMEOUT_MS })).data;
}

/** A 403 is an answer here: what fitted was stored, and the rest is listed as refused. */
export async function pushRecords(api: Api, route: 'push' | 'upload', push: Push): Promise<PushAnswer> {
  const { data } = await api.post<PushAnswer>(`/sync/${route}`, push, {
    timeout: TIMEOUT_MS,
    validateStatus: (status) => status === 200 || status === ERROR_STATUS.limit,
  });
  // A firewall's 403 lists nothing as refused, and must not pass for "all stored".
  if (!data.cursor) throw unreachableError();
  return data;
}
