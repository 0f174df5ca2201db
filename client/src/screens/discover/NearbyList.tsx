import type { ReactNode } from 'react';
import { PagedList } from '../../components/layout/PagedList';
import { useDayHeading } from '../../components/sessions/useDayHeading';
import { useOnReturn } from '../../core/onReturn';
import type { Area } from '../../core/sessionFilters';
import { useNearbySessions, useNearbyStudios } from '../../hooks/discover';
import { SessionLink } from './SessionLink';
import { StudioCarousel } from './StudioCarousel';
import { useDistance } from './useDistance';
import { useNothingNearby } from './useNothingNearby';

const CAROUSEL_STUDIOS = 10;

export function NearbyList({ area }: { area: Area }): ReactNode {
  const distance = useDistance();
  const dayHeading = useDayHeading();
  const nothingNearby = useNothingNearby(area.radiusKm);
  const sessions = useNearbySessions(area);
  const studios = useNearbyStudios({ ...area, limit: CAROUSEL_STUDIOS });

  const refresh = (): Promise<unknown> => Promise.all([studios.refetch(), sessions.refetch()]);
  useOnReturn(refresh);

  return (
    <PagedList
      // Another search starts at its top.
      key={JSON.stringify(area)}
      from={sessions}
      onRefresh={refresh}
      header={studios.data?.items.length ? <StudioCarousel studios={studios.data.items} /> : undefined}
      groupOf={dayHeading}
      renderItem={(session) => (
        <SessionLink session={session} showsDay={false} placeNote={distance(session.distanceKm)} />
      )}
      empty={nothingNearby}
    />
  );
}
