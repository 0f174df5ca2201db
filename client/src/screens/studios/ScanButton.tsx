import { DOOR_OPENS_BEFORE_MIN } from '@eightcount/contract/rules/checkIn';
import type { Session } from '@eightcount/contract/schemas/sessions';
import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { showToast } from '../../core/toast';
import { SessionSheet } from '../sessions/SessionSheet';
import { isDoorOpen } from './isDoorOpen';

/** Leads to the session whose door is open. If several are, it asks, with the one that starts nearest to now first. */
export function ScanButton({ sessions }: { sessions?: Session[] }): ReactNode {
  const { t } = useTranslation(['studios', 'door']);
  const { navigate } = useNavigation();
  const [choices, setChoices] = useState<Session[]>([]);

  const scan = ({ id }: Session): void => navigate('Scan', { sessionId: id });

  function findSession(): void {
    const now = new Date();
    const distance = ({ startsAt }: Session): number => Math.abs(differenceInMinutes(startsAt, now));
    const open = (sessions ?? [])
      .filter((session) => isDoorOpen(session, now))
      .sort((a, b) => distance(a) - distance(b));

    if (open.length > 1) setChoices(open);
    else if (open[0]) scan(open[0]);
    else
      showToast({ type: 'info', title: t('scan.none'), detail: t('scan.opens', { minutes: DOOR_OPENS_BEFORE_MIN }) });
  }

  return (
    <>
      <Button icon="qrcode-scan" label={t('door:scan.title')} isDisabled={!sessions} onPress={findSession} />
      {choices.length > 0 && (
        <SessionSheet title={t('scan.which')} sessions={choices} onPick={scan} onClose={() => setChoices([])} />
      )}
    </>
  );
}
