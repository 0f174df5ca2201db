import type {
  Client,
  CreditAdjustment,
  NewClientPass,
  NewGrant,
  OfferedGrant,
  Visit,
  WaitingGrant,
} from '@eightcount/contract/schemas/clients';
import type { CreditEntry, Pass, Subscription } from '@eightcount/contract/schemas/plans';
import type { Page } from '@eightcount/contract/schemas/common';
import { clientService } from '../services/clients';
import { useChange, useData, usePagedData, type Change, type Data, type PagedData } from './serverData';

const FOR_A_FORM = { showsOwnFailure: true };

export function useClients(studioId: string, q: string): PagedData<Client> {
  return usePagedData(clientService.list, { params: { id: studioId }, query: { q } }, { keepPrevious: true });
}

/** True while nobody has booked at the studio or holds one of its passes. */
export function useHasNoClients(studioId: string): boolean {
  return useData(clientService.list, { params: { id: studioId }, query: { limit: 1 } }).data?.items.length === 0;
}

export function useClient(studioId: string, userId: string): Data<Client> {
  return useData(clientService.get, { params: { id: studioId, userId } });
}

export function useVisits(studioId: string, userId: string): PagedData<Visit> {
  return usePagedData(clientService.visits, { params: { id: studioId, userId }, query: {} });
}

export function useEndedClientPasses(studioId: string, userId: string): PagedData<Pass> {
  return usePagedData(clientService.passes, { params: { id: studioId, userId }, query: { when: 'ended' } });
}

export function useClientPass(studioId: string, passId: string): Data<Pass> {
  return useData(clientService.pass, { params: { id: studioId, passId } });
}

export function useClientCreditHistory(studioId: string, passId: string): PagedData<CreditEntry> {
  return usePagedData(clientService.creditHistory, { params: { id: studioId, passId }, query: {} });
}

export function useAdjustCredits(pass: Pass): Change<CreditAdjustment, Pass> {
  const params = { id: pass.studioId, passId: pass.id };
  return useChange((body: CreditAdjustment) => clientService.adjustCredits({ params, body }), FOR_A_FORM);
}

export function useEndPass(onSuccess: () => void): Change<Pass, Pass> {
  return useChange((pass: Pass) => clientService.endPass({ params: { id: pass.studioId, passId: pass.id } }), {
    onSuccess,
  });
}

export function useGrantToClient(studioId: string, userId: string): Change<NewClientPass, Pass> {
  const params = { id: studioId, userId };
  return useChange((body: NewClientPass) => clientService.grantToClient({ params, body }), FOR_A_FORM);
}

export function useGrantToAddress(studioId: string): Change<NewGrant, WaitingGrant> {
  return useChange((body: NewGrant) => clientService.grantToAddress({ params: { id: studioId }, body }), FOR_A_FORM);
}

export function useWaitingGrants(studioId: string, q: string): PagedData<WaitingGrant> {
  return usePagedData(clientService.waitingGrants, { params: { id: studioId }, query: { q } }, { keepPrevious: true });
}

export function useWithdrawGrant(studioId: string, onSuccess: () => void): Change<string> {
  return useChange((grantId: string) => clientService.withdrawGrant({ params: { id: studioId, grantId } }), {
    onSuccess,
  });
}

/** The newest few. Answering one makes room for the next. */
export function useOfferedGrants(): Data<Page<OfferedGrant>> {
  return useData(clientService.offeredGrants, { query: { limit: 5 } });
}

export function useAcceptGrant(onSuccess: () => void): Change<string, Subscription> {
  return useChange((id: string) => clientService.acceptGrant({ params: { id } }), { onSuccess });
}

export function useDeclineGrant(): Change<string> {
  return useChange((id: string) => clientService.declineGrant({ params: { id } }));
}
