import type { OfferedGrant } from '@eightcount/contract/schemas/clients';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { Avatar } from '../../components/pictures/Avatar';
import { usePassWords } from '../../components/plans/usePassWords';
import { Text } from '../../components/text/Text';
import { useConfirm } from '../../core/confirm';
import { showToast } from '../../core/toast';
import { useAcceptGrant, useDeclineGrant } from '../../hooks/clients';

export function GrantOffer({ grant }: { grant: OfferedGrant }): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'offer' });
  const words = usePassWords();
  const confirm = useConfirm();
  const accept = useAcceptGrant(() => showToast({ title: t('accepted') }));
  const decline = useDeclineGrant();

  async function askToDecline(): Promise<void> {
    const message = t('declineMessage', { name: grant.name });
    if (await confirm({ title: t('declineTitle'), message, confirmLabel: t('decline') })) decline.mutate(grant.id);
  }

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={grant.studio.name} url={grant.studio.pictureUrl} />
        <Text variant="label" className="flex-1">
          {t('from', { studio: grant.studio.name })}
        </Text>
      </View>
      <View>
        <Text variant="heading">{grant.name}</Text>
        <Text>{words.grantTerms(grant)}</Text>
        {grant.note ? <Text className="italic">{grant.note}</Text> : null}
      </View>
      <Text variant="detail">{t('privacy')}</Text>
      <View className="flex-row flex-wrap gap-2">
        <View className="grow">
          <Button kind="outline" label={t('decline')} isBusy={decline.isPending} onPress={askToDecline} />
        </View>
        <View className="grow">
          <Button kind="quiet" label={t('accept')} isBusy={accept.isPending} onPress={() => accept.mutate(grant.id)} />
        </View>
      </View>
    </Card>
  );
}
