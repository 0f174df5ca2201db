import type { StudioSummary } from '@eightcount/contract/schemas/studios';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { InfoRow } from '../../components/menus/rows';
import { Icon } from '../../components/text/Icon';
import { openDirections } from '../../core/directions';
import { usePorts } from '../../providers/ports';

const FEW_STREETS_KM = 0.3;

export function StudioLocation({ studio }: { studio: StudioSummary }): ReactNode {
  const { t } = useTranslation(['profiles', 'common']);
  const { maps } = usePorts();
  const { id, name, address, lat, lng } = studio;

  return (
    <Section title={t('location')}>
      <Card label={`${t('common:directions')}: ${address}`} onPress={() => openDirections(studio)} className="">
        {maps && (
          <View aria-hidden pointerEvents="none" className="h-36 overflow-hidden rounded-t-2xl">
            <maps.Map
              isStatic
              label={address}
              center={studio}
              radiusKm={FEW_STREETS_KM}
              pins={[{ id, title: name, lat, lng }]}
            />
          </View>
        )}
        <View className="px-4 py-1">
          <InfoRow
            label={t('common:directions')}
            detail={address}
            trailing={<Icon name="directions" color="accent-text" size={28} />}
          />
        </View>
      </Card>
    </Section>
  );
}
