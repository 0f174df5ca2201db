import type { OfferedGrant } from '@eightcount/contract/schemas/clients';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePassWords } from '../../components/plans/usePassWords';
import { Text } from '../../components/text/Text';
import { useConfirm } from '../../core/confirm';
import { showToast } from '../../core/toast';
import { useAcceptGrant, useDeclineGrant, useOfferedGrants } from '../../hooks/clients';
import { OfferCard } from '../studios/OfferCard';

function GrantOffer({ grant }: { grant: OfferedGrant }): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'offer' });
  const words = usePassWords();
  const confirm = useConfirm();
  const accept = useAcceptGrant(() => showToast({ title: t('accepted') }));
  const decline = useDeclineGrant();
  const { id, name, note, studio } = grant;

  async function askToDecline(): Promise<void> {
    if (await confirm(t('declineQuestion', { returnObjects: true, name }))) decline.mutate(id);
  }

  return (
    <OfferCard
      studio={studio}
      title={t('from', { studio: studio.name })}
      accept={{ isBusy: accept.isPending, onPress: () => accept.mutate(id) }}
      decline={{ isBusy: decline.isPending, onPress: askToDecline }}
    >
      <View>
        <Text variant="heading">{name}</Text>
        <Text>{words.grantTerms(grant)}</Text>
        {note ? <Text className="italic">{note}</Text> : null}
      </View>
      <Text variant="detail">{t('privacy')}</Text>
    </OfferCard>
  );
}

/** The passes that wait for the user to accept them: from one studio, or from all. */
export function GrantOffers({ studioId }: { studioId?: string }): ReactNode {
  const grants = useOfferedGrants().data?.items ?? [];
  return grants
    .filter(({ studio }) => !studioId || studio.id === studioId)
    .map((grant) => <GrantOffer key={grant.id} grant={grant} />);
}
