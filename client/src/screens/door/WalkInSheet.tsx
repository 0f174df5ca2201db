import { bestPass, passObstacle } from '@eightcount/contract/rules/passes';
import type { Client } from '@eightcount/contract/schemas/clients';
import type { RosterEntry } from '@eightcount/contract/schemas/door';
import type { Session } from '@eightcount/contract/schemas/sessions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FailureNotice, Notice } from '../../components/feedback/Notice';
import { Sheet } from '../../components/layout/Sheet';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { ChoiceRow } from '../../components/menus/rows';
import { usePassWords } from '../../components/plans/usePassWords';
import { failureCode } from '../../core/failure';
import { useAddWalkIn } from '../../hooks/door';

interface Props {
  session: Session;
  client: Client;
  onAdded(entry: RosterEntry): void;
  onClose(): void;
}

/** Asks how a walk-in pays, with their best pass already chosen. */
export function WalkInSheet({ session, client, onAdded, onClose }: Props): ReactNode {
  const { t } = useTranslation('door');
  const words = usePassWords();
  const add = useAddWalkIn(session.id);

  const startsAt = new Date(session.startsAt);
  const isPaid = session.priceCents > 0;
  const usable = client.passes
    .map((pass) => ({
      ...pass,
      periodEnd: new Date(pass.periodEnd),
      detail: `${words.balance(pass)} · ${words.ending(pass)}`,
    }))
    .filter((pass) => isPaid && passObstacle(pass, startsAt) === null);
  const [subscriptionId, setSubscriptionId] = useState(bestPass(usable, startsAt)?.id ?? null);

  const footer = (
    <>
      {failureCode(add.error) === 'session_full' ? (
        <Notice tone="error" text={t('walkIn.full')} />
      ) : (
        <FailureNotice error={add.error} />
      )}
      <Button
        label={t('walkIn.add')}
        isBusy={add.isPending}
        onPress={() => add.mutate({ userId: client.id, subscriptionId }, { onSuccess: onAdded })}
      />
    </>
  );

  return (
    <Sheet title={client.displayName} onClose={onClose} footer={footer}>
      {isPaid && usable.length === 0 && <Notice tone="caution" text={t('walkIn.noPass')} />}
      <MenuGroup>
        {usable.map((pass) => (
          <ChoiceRow
            key={pass.id}
            icon="card-account-details-star-outline"
            label={pass.name}
            detail={pass.detail}
            isChosen={pass.id === subscriptionId}
            onPress={() => setSubscriptionId(pass.id)}
          />
        ))}
        <ChoiceRow
          icon="gift-outline"
          label={t('walkIn.guest')}
          detail={t('walkIn.guestDetail')}
          isChosen={subscriptionId === null}
          onPress={() => setSubscriptionId(null)}
        />
      </MenuGroup>
    </Sheet>
  );
}
