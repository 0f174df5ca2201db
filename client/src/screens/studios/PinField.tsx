import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Field } from '../../components/inputs/Field';
import { Sheet } from '../../components/layout/Sheet';
import { Text } from '../../components/text/Text';
import { showToast } from '../../core/toast';
import type { Coordinates } from '../../ports/location';
import type { Maps } from '../../ports/maps';
import { usePorts } from '../../providers/ports';

const PREVIEW_RADIUS_KM = 0.4;
const PLACING_RADIUS_KM = 2;

interface Props {
  value: Coordinates;
  onChange(pin: Coordinates): void;
}

function PinSheet({ maps, value, onChange, onClose }: Props & { maps: Maps; onClose(): void }): ReactNode {
  const { t } = useTranslation('studios');
  const { height } = useWindowDimensions();
  const [pin, setPin] = useState(value);

  function keep(): void {
    onClose();
    onChange(pin);
  }

  return (
    <Sheet title={t('pin.place')} onClose={onClose} footer={<Button label={t('pin.keep')} onPress={keep} />}>
      <Text variant="detail">{t('pin.instruction')}</Text>
      <View className="overflow-hidden rounded-2xl" style={{ height: height / 2 }}>
        <maps.Map
          label={t('pin.map')}
          center={value}
          radiusKm={PLACING_RADIUS_KM}
          pins={[{ ...pin, id: 'studio', title: t('pin.label') }]}
          onPlacePress={setPin}
        />
      </View>
    </Sheet>
  );
}

/** Where there is no map, the pin comes from the city or postcode, or from the phone's position. */
export function PinField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation('studios');
  const { maps, locator } = usePorts();
  const [isPlacing, setIsPlacing] = useState(false);
  const [isLocating, setIsLocating] = useState(false);

  async function pinHere(): Promise<void> {
    setIsLocating(true);
    const position = await locator.locate().finally(() => setIsLocating(false));
    if (typeof position === 'string')
      return showToast({ type: 'error', title: t('pin.notLocated'), detail: t('pin.allowLocation') });

    onChange(position);
    showToast({ title: t('pin.located') });
  }

  return (
    <Field label={t('pin.label')} hint={t(maps ? 'pin.hint' : 'pin.hintWithoutMap')}>
      {maps && (
        <>
          <View aria-hidden pointerEvents="none" className="h-40 overflow-hidden rounded-xl">
            <maps.Map
              isStatic
              label={t('pin.label')}
              center={value}
              radiusKm={PREVIEW_RADIUS_KM}
              pins={[{ ...value, id: 'studio', title: t('pin.label') }]}
            />
          </View>
          <Button kind="quiet" icon="map-marker-outline" label={t('pin.place')} onPress={() => setIsPlacing(true)} />
          {isPlacing && <PinSheet maps={maps} value={value} onChange={onChange} onClose={() => setIsPlacing(false)} />}
        </>
      )}
      <Button kind="outline" icon="crosshairs-gps" label={t('pin.here')} isBusy={isLocating} onPress={pinHere} />
    </Field>
  );
}
