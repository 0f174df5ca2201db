import { profileRoutes } from '@eightcount/contract/routes/profiles';
import type { ApiClient } from '../../apiClient';

export const follow = (dancer: ApiClient, { id }: { id: string }) =>
  dancer.call(profileRoutes.follow, { params: { id } });
