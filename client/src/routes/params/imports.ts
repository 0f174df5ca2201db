import type { ImportKind } from '@eightcount/contract/schemas/imports';

export type ImportParams = {
  Import: { studioId: string; kind?: ImportKind };
};
