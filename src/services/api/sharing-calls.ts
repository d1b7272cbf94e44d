import type { BorrowAnswer, BorrowProposal, BorrowRequest } from '@contract/api/borrow.schema';
import type { ArmyShare, SharedArmy } from '@contract/api/shares.schema';

import { apiPath } from './api-path';
import type { Api } from './client';

export async function fetchShare(api: Api, armyId: string): Promise<ArmyShare> {
  return (await api.get<ArmyShare>(apiPath`/armies/${armyId}/share`)).data;
}

export async function shareArmy(api: Api, armyId: string, choice: Pick<ArmyShare, 'public'>): Promise<void> {
  await api.put(apiPath`/armies/${armyId}/share`, choice);
}

export async function revokeShare(api: Api, armyId: string): Promise<void> {
  await api.delete(apiPath`/armies/${armyId}/share`);
}

export async function fetchSharedArmy(api: Api, code: string): Promise<SharedArmy> {
  return (await api.get<SharedArmy>(apiPath`/shares/${code}`)).data;
}

export async function fetchLoans(api: Api): Promise<BorrowRequest[]> {
  return (await api.get<BorrowRequest[]>('/borrow')).data;
}

export async function proposeLoan(api: Api, proposal: BorrowProposal): Promise<BorrowRequest> {
  return (await api.post<BorrowRequest>('/borrow', proposal)).data;
}

export async function answerLoan(api: Api, id: string, status: BorrowAnswer): Promise<void> {
  await api.patch(apiPath`/borrow/${id}`, { status });
}

export async function withdrawLoan(api: Api, id: string): Promise<void> {
  await api.delete(apiPath`/borrow/${id}`);
}
