import type { Invitation } from '@eightcount/contract/schemas/studios';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/text/Text';
import { useConfirm } from '../../core/confirm';
import { useAcceptInvitation, useDeclineInvitation, useOpenInvitations } from '../../hooks/studios';
import { OfferCard } from './OfferCard';

function InvitationCard({ invitation: { id, studio } }: { invitation: Invitation }): ReactNode {
  const { t } = useTranslation('studios');
  const confirm = useConfirm();
  const accept = useAcceptInvitation();
  const decline = useDeclineInvitation();
  const { name } = studio;

  async function askToDecline(): Promise<void> {
    if (await confirm(t('invitation.declineQuestion', { returnObjects: true, name }))) decline.mutate(id);
  }

  return (
    <OfferCard
      studio={studio}
      title={t('invitation.title', { name })}
      accept={{ isBusy: accept.isPending, onPress: () => accept.mutate(id) }}
      decline={{ isBusy: decline.isPending, onPress: askToDecline }}
    >
      <Text variant="detail">{t('invitation.explanation')}</Text>
    </OfferCard>
  );
}

export function OpenInvitations(): ReactNode {
  return useOpenInvitations().map((invitation) => <InvitationCard key={invitation.id} invitation={invitation} />);
}
