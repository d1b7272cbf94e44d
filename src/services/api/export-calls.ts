import type { Exported, ExportRequest } from '@contract/api/export.schema';

import type { Api } from './client';

export async function fetchExport(api: Api, request: ExportRequest): Promise<Exported> {
  return (await api.post<Exported>('/export', request)).data;
}
