import type { ServiceInfo } from '@eightcount/contract/schemas/system';
import { systemService } from '../services/system';
import { useData, type Data } from './serverData';

export function useServiceInfo(): Data<ServiceInfo> {
  return useData(systemService.info, {}, { keepOffline: true });
}
