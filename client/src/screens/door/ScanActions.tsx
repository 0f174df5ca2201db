import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../components/buttons/Button';
import { isPassing } from '../../core/failure';
import { showToast } from '../../core/toast';
import { useToggleCheckIn } from '../../hooks/door';
import { detailOf } from './scanOutcomes';
import type { Scanner, ScanResult } from './useScanner';

interface Props {
  scanner: Scanner;
  result: ScanResult;
}

/** The one thing that staff can do about a result, if there is any. */
function useRemedy({ scanner, result: { scan, entry, error } }: Props): ButtonProps | null {
  const { t } = useTranslation(['door', 'common']);
  const undo = useToggleCheckIn();
  const otherSessionId = detailOf(error, 'sessionId');

  function onUndone(): void {
    showToast({ type: 'info', title: t('scan.undone'), detail: entry?.dancer.displayName });
    scanner.hideResult();
  }

  if (entry) {
    return {
      label: t('scan.undo'),
      isBusy: undo.isPending,
      onPress: () => undo.mutate(entry, { onSuccess: onUndone }),
    };
  }
  if (otherSessionId) {
    return { label: t('scan.checkInThere'), onPress: () => scanner.check({ ...scan, sessionId: otherSessionId }) };
  }
  return isPassing(error) ? { label: t('common:retry'), onPress: () => scanner.check(scan) } : null;
}

export function ScanActions(props: Props): ReactNode {
  const { t } = useTranslation('door');
  const remedy = useRemedy(props);

  return (
    <View className="flex-row flex-wrap gap-2">
      {remedy && (
        <View className="grow">
          <Button kind="outline" {...remedy} />
        </View>
      )}
      <View className="grow">
        <Button kind="quiet" label={t('scan.next')} onPress={props.scanner.startAfresh} />
      </View>
    </View>
  );
}
