import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { describeFailure } from '../../core/failure';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

const TONES = {
  info: { icon: 'information-outline', stripe: 'bg-edge' },
  done: { icon: 'check-circle-outline', stripe: 'bg-done' },
  caution: { icon: 'alert-outline', stripe: 'bg-caution' },
  error: { icon: 'alert-circle-outline', stripe: 'bg-accent' },
} as const;

export function Notice({ tone = 'info', text }: { tone?: keyof typeof TONES; text: string }): ReactNode {
  const isError = tone === 'error';

  // VoiceOver speaks neither an alert nor a live region by itself.
  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(text);
  }, [isError, text]);

  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live={isError ? 'off' : 'polite'}
      className="flex-row overflow-hidden rounded-xl bg-card"
    >
      <View className={`w-1.5 ${TONES[tone].stripe}`} />
      <View className="flex-1 flex-row items-center gap-2.5 p-3">
        <Icon name={TONES[tone].icon} size={20} />
        <Text variant="detail" color="ink" className="flex-1">
          {text}
        </Text>
      </View>
    </View>
  );
}

/** Shows nothing while there is no error. */
export function FailureNotice({ error }: { error: unknown }): ReactNode {
  return error ? <Notice tone="error" text={describeFailure(error)} /> : null;
}
