import type { Page } from '@eightcount/contract/schemas/common';
import type { Studio } from '@eightcount/contract/schemas/studios';
import { studioService } from '../services/studios';
import { useData, type Data } from './serverData';

export function useStudio(id: string): Data<Studio> {
  return useData(studioService.get, { params: { id } });
}

export function useOwnedStudios(): Data<Page<Studio>> {
  return useData(studioService.owned, {}, { keepOffline: true });
}
