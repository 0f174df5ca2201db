import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { describeFailure, isPassing } from '../../core/failure';
import { useTheme } from '../../providers/theme';
import { EmptyState } from './EmptyState';

export interface Loadable<Value> {
  data: Value | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="grow items-center justify-center p-6">
      <ActivityIndicator size="large" color={colors.accent} aria-label={t('loading')} />
    </View>
  );
}

export interface FailureStateProps {
  error?: unknown;
  onRetry(): void;
}

export function FailureState({ error, onRetry }: FailureStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isPassing(error) ? 'cloud-off-outline' : 'alert-circle-outline'}
      text={describeFailure(error)}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}

/** Draws the loading and error states, and `children` once there is data. */
export function Loaded<Value>({
  from,
  children,
}: {
  from: Loadable<Value>;
  children: (value: Value) => ReactNode;
}): ReactNode {
  const { data, error, refetch } = from;

  if (data !== undefined) return children(data);
  return error ? <FailureState error={error} onRetry={refetch} /> : <Spinner />;
}
