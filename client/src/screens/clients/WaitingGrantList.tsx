import type { WaitingGrant } from '@eightcount/contract/schemas/clients';
import { isPast } from 'date-fns/isPast';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Card } from '../../components/layout/Card';
import { PagedList } from '../../components/layout/PagedList';
import { usePassWords } from '../../components/plans/usePassWords';
import { Badge } from '../../components/text/Badge';
import { Text } from '../../components/text/Text';
import { useConfirm } from '../../core/confirm';
import { showToast } from '../../core/toast';
import { useWaitingGrants, useWithdrawGrant } from '../../hooks/clients';

function GrantCard({ grant, onWithdraw }: { grant: WaitingGrant; onWithdraw(): void }): ReactNode {
  const { t } = useTranslation('clients', { keyPrefix: 'grant' });
  const words = usePassWords();

  return (
    <Card className="flex-row items-center py-4 pl-4 pr-1">
      <View className="flex-1 gap-2">
        <View>
          <Text variant="strong">{grant.clientName}</Text>
          <Text variant="detail">{grant.email}</Text>
        </View>
        <View>
          <Text variant="label">{grant.name}</Text>
          <Text variant="detail">{words.grantTerms(grant)}</Text>
          {grant.note ? <Text variant="detail">{grant.note}</Text> : null}
        </View>
        {isPast(grant.periodEnd) ? <Badge label={t('expired')} /> : <Badge tone="caution" label={t('notAccepted')} />}
      </View>
      <IconButton
        icon="trash-can-outline"
        color="accent-text"
        label={t('withdrawFrom', { name: grant.clientName })}
        onPress={onWithdraw}
      />
    </Card>
  );
}

export function WaitingGrantList({ studioId, q }: { studioId: string; q: string }): ReactNode {
  const { t } = useTranslation('clients');
  const confirm = useConfirm();
  const withdraw = useWithdrawGrant(studioId, () => showToast({ title: t('grant.withdrawn') }));

  async function askToWithdraw({ id, clientName }: WaitingGrant): Promise<void> {
    const message = t('grant.withdrawMessage', { name: clientName });
    if (await confirm({ title: t('grant.withdrawTitle'), message, confirmLabel: t('grant.withdraw') }))
      withdraw.mutate(id);
  }

  return (
    <PagedList
      from={useWaitingGrants(studioId, q)}
      renderItem={(grant) => <GrantCard grant={grant} onWithdraw={() => askToWithdraw(grant)} />}
      empty={q ? { icon: 'magnify', text: t('noMatch', { q }) } : { icon: 'email-outline', text: t('noneWaiting') }}
    />
  );
}
