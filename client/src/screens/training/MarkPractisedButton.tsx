import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Text } from '../../components/text/Text';
import { showToast } from '../../core/toast';
import { useMarkPractised } from '../../hooks/practice';
import { useIsOnline } from '../../stores/connection';
import { timecode } from './timecode';
import { useDrill, useDrillState } from './useDrill';

export function MarkPractisedButton({ videoId }: { videoId: string }): ReactNode {
  const { t } = useTranslation('training');
  const drill = useDrill();
  const isOnline = useIsOnline();
  const markPractised = useMarkPractised();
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
      className={`min-h-12 flex-1 items-center justify-center rounded-xl border-2 border-edge px-1 py-1 active:opacity-60 ${seconds === 0 ? 'opacity-50' : ''}`}
    >
      <Text variant="label" className="text-center">
        {t('practice.mark')}
      </Text>
      <Text variant="caption" className="text-center" style={{ fontVariant: ['tabular-nums'] }}>
        {t('practice.played', { time })}
      </Text>
    </Pressable>
  );
}
