import { MOST_PINS, type NearbyStudio } from '@eightcount/contract/schemas/discover';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { PagedList } from '../../components/layout/PagedList';
import { LinkRow } from '../../components/menus/rows';
import { Avatar } from '../../components/pictures/Avatar';
import { useBackButton } from '../../core/backButton';
import type { Area } from '../../core/sessionFilters';
import { useNearbySessions, useNearbyStudios } from '../../hooks/discover';
import type { Maps } from '../../ports/maps';
import { SessionLink } from './SessionLink';
import { useDistance } from './useDistance';
import { useNothingNearby } from './useNothingNearby';

/** Lies over the map's lower half, so that the next pin is one tap away. */
function StudioPanel({ studio, area, onClose }: { studio: NearbyStudio; area: Area; onClose(): void }): ReactNode {
  const { t } = useTranslation(['profiles', 'common']);
  const { navigate } = useNavigation();
  const distance = useDistance();
  const sessions = useNearbySessions({ ...area, studioId: studio.id });
  useBackButton(onClose);

  return (
    <View className="absolute inset-x-0 bottom-0 h-1/2 rounded-t-3xl bg-canvas shadow-lg">
      <View className="flex-row items-center pl-4 pr-1 pt-2">
        <View className="flex-1">
          <LinkRow
            leading={<Avatar name={studio.name} url={studio.pictureUrl} />}
            label={studio.name}
            detail={distance(studio.distanceKm)}
            onPress={() => navigate('StudioProfile', { studioId: studio.id })}
          />
        </View>
        <IconButton icon="close" label={t('common:close')} onPress={onClose} />
      </View>
      <PagedList
        from={sessions}
        renderItem={(session) => <SessionLink session={session} />}
        empty={{ icon: 'calendar-blank-outline', text: t('noSessions') }}
      />
    </View>
  );
}

export function NearbyMap({ maps: { Map }, area }: { maps: Maps; area: Area }): ReactNode {
  const { t } = useTranslation('discover');
  const nothingNearby = useNothingNearby(area.radiusKm);
  const nearby = useNearbyStudios({ ...area, limit: MOST_PINS });
  const [openId, setOpenId] = useState<string | null>(null);
  const studios = nearby.data?.items ?? [];
  const openStudio = studios.find(({ id }) => id === openId);

  return (
    <View className="mt-1 flex-1 justify-center">
      <Map
        label={t('studiosNearby')}
        center={area}
        radiusKm={area.radiusKm}
        pins={studios.map(({ id, name, lat, lng }) => ({ id, title: name, lat, lng }))}
        onPinPress={setOpenId}
      />
      {studios.length === 0 && (
        <View className="mx-8 rounded-2xl bg-canvas shadow-lg">
          <Loaded from={nearby}>{() => <EmptyState {...nothingNearby} />}</Loaded>
        </View>
      )}
      {openStudio && <StudioPanel key={openId} studio={openStudio} area={area} onClose={() => setOpenId(null)} />}
    </View>
  );
}
