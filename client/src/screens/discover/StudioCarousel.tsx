import type { NearbyStudio } from '@eightcount/contract/schemas/discover';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Carousel } from '../../components/layout/Carousel';
import { Section } from '../../components/layout/Section';
import { Picture } from '../../components/pictures/Picture';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useDistance } from './useDistance';

const PICTURE_RATIO = 2;
const CAPTION_HEIGHT = 56;

function StudioCard({ studio }: { studio: NearbyStudio }): ReactNode {
  const { navigate } = useNavigation();
  const distance = useDistance();

  return (
    <Card
      label={`${studio.name}, ${distance(studio.distanceKm)}`}
      onPress={() => navigate('StudioProfile', { studioId: studio.id })}
      className="flex-1"
    >
      <View className="flex-1 items-center justify-center overflow-hidden rounded-t-2xl bg-panel">
        <Icon name="storefront-outline" size={32} />
        {studio.pictureUrl ? <Picture url={studio.pictureUrl} /> : null}
      </View>
      <View className="px-3 py-2">
        <Text variant="label" numberOfLines={1}>
          {studio.name}
        </Text>
        <Text variant="detail">{distance(studio.distanceKm)}</Text>
      </View>
    </Card>
  );
}

export function StudioCarousel({ studios }: { studios: NearbyStudio[] }): ReactNode {
  const { t } = useTranslation('discover');
  const { fontScale } = useWindowDimensions();

  return (
    <Section title={t('studiosNearby')}>
      <Carousel
        label={t('studiosNearby')}
        items={studios}
        perPage={2}
        heightOf={(width) => width / PICTURE_RATIO + CAPTION_HEIGHT * fontScale}
        renderItem={(studio) => <StudioCard studio={studio} />}
      />
    </Section>
  );
}
