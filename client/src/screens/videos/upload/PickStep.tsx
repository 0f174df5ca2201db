import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { FailureNotice, Notice } from '../../../components/feedback/Notice';
import { Icon } from '../../../components/text/Icon';
import { Text } from '../../../components/text/Text';
import { usePickVideo } from '../../../hooks/uploads';
import type { PickedVideo } from '../../../ports/library';
import { useTheme } from '../../../providers/theme';

export function PickStep({ hasFile, onPick }: { hasFile: boolean; onPick(file: PickedVideo): void }): ReactNode {
  const { t } = useTranslation('videos', { keyPrefix: 'upload' });
  const { colors } = useTheme();
  const { mutate, isPending, error } = usePickVideo();
  const label = t(hasFile ? 'pickAnother' : 'pick');

  return (
    <>
      <FailureNotice error={error} />
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint={t('limits')}
        aria-busy={isPending}
        disabled={isPending}
        onPress={() => mutate(undefined, { onSuccess: (file) => file && onPick(file) })}
        className="grow items-center justify-center gap-3 rounded-2xl border-2 border-dashed border-edge bg-card p-6 active:opacity-70"
      >
        <View className="h-20 w-20 items-center justify-center rounded-full bg-accent">
          {isPending ? (
            <ActivityIndicator size="large" color={colors['on-accent']} />
          ) : (
            <Icon name="movie-open-plus-outline" size={38} color="on-accent" />
          )}
        </View>
        <Text variant="strong" className="text-center">
          {label}
        </Text>
        <Text variant="detail" className="text-center">
          {t('limits')}
        </Text>
      </Pressable>
      <Notice text={t('tip')} />
    </>
  );
}
