import type { SearchResult } from '@eightcount/contract/schemas/discover';
import type { StyleId } from '@eightcount/contract/schemas/styles';

export interface ProfileTables {
  follows: { userId: string; targetId: string; createdAt: Date };
  searchEntries: {
    profileId: string;
    kind: SearchResult['kind'];
    title: string | null;
    styleId: StyleId | null;
    keys: string[];
  };
}
