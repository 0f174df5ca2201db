import type { AreaInput, CityInput } from '@eightcount/contract/schemas/discover';

export type DiscoverParams = {
  Session: { sessionId: string };
  Search: undefined;
  CalendarSlot: CityInput & Pick<AreaInput, 'from' | 'to'>;
};
