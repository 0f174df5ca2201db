import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { Question } from '../ports/dialogs';
import { usePorts } from '../providers/ports';

/** Gives a function that asks before something is destroyed. */
export function useConfirm(): (question: Omit<Question, 'cancelLabel'>) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = usePorts();
  return (question) => dialogs.confirm({ ...question, cancelLabel: t('cancel') });
}

/** Asks before the user leaves a screen while `hasUnsavedWork` says so, by any way back. */
export function useDiscardGuard(hasUnsavedWork: () => boolean): void {
  const { t } = useTranslation();
  const { dialogs } = usePorts();
  const navigation = useNavigation();
  const mustAsk = useEffectEvent(hasUnsavedWork);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', async (event) => {
        if (!mustAsk()) return;
        event.preventDefault();
        if (await dialogs.confirm(t('discard', { returnObjects: true }))) navigation.dispatch(event.data.action);
      }),
    [navigation, dialogs, t],
  );
}
