import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NUDGE_SEC, type Marker, type Span } from './drill/loop';
import { Nudger } from './Nudger';
import { exactTimecode } from './timecode';
import { useDrill } from './useDrill';

const MARKERS: Marker[] = ['startSec', 'endSec'];

export function LoopRow({ loop }: { loop: Span }): ReactNode {
  const { t } = useTranslation('training');
  const drill = useDrill();

  return (
    <View className="flex-row gap-1.5 px-2">
      {MARKERS.map((marker) => (
        <View key={marker} className="flex-1">
          <Nudger
            labels={t(marker, { returnObjects: true })}
            value={exactTimecode(loop[marker])}
            onSet={() => drill.placeMarkerHere(marker)}
            onNudge={(direction) => drill.shiftMarker(marker, direction * NUDGE_SEC)}
          />
        </View>
      ))}
    </View>
  );
}
