import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { showToast } from '../../core/toast';
import { markPractised } from '../../hooks/practice';
import { useIsOnline } from '../../stores/connection';
import { timecode } from './timecode';
import { useDrill, useDrillState } from './useDrill';

export function MarkPractisedButton({ videoId }: { videoId: string }): ReactNode {
  const { t } = useTranslation('training');
  const drill = useDrill();
  const isOnline = useIsOnline();
  const seconds = useDrillState((state) => Math.round(state.playedSec));
  const time = timecode(seconds);

  function mark(): void {
    markPractised({ videoId, seconds });
    drill.resetPlayedTime();
    showToast({
      title: t('practice.marked'),
      detail: t(isOnline ? 'practice.added' : 'practice.addedLater', { time }),
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={t('practice.mark')}
      accessibilityHint={t('practice.played', { time })}
      disabled={seconds === 0}
      onPress={mark}
      className={`min-h-12 max-w-[45%] justify-center active:opacity-60 ${seconds === 0 ? 'opacity-50' : ''}`}
    >
      <View className="min-h-10 flex-row items-center gap-1 rounded-full bg-card px-3">
        <Icon name="check" size={18} />
        <Text variant="label" className="shrink">
          {t('practice.mark')}
        </Text>
      </View>
    </Pressable>
  );
}
