import type { Client } from '@eightcount/contract/schemas/clients';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { PagedList } from '../../components/layout/PagedList';
import { LinkRow } from '../../components/menus/rows';
import { Avatar } from '../../components/pictures/Avatar';
import { usePassWords } from '../../components/plans/usePassWords';
import { useClients } from '../../hooks/clients';

function ClientRow({ client, onPress }: { client: Client; onPress(): void }): ReactNode {
  const { t } = useTranslation(['clients', 'plans']);
  const words = usePassWords();
  const visits = t('visits', { count: client.visitCount });
  const passes = client.passes.map(
    (pass) => `${pass.name} · ${pass.status === 'past_due' ? t('plans:status.past_due') : words.balance(pass)}`,
  );

  return (
    <Card className="px-4 py-1">
      <LinkRow
        leading={<Avatar name={client.displayName} url={client.avatarUrl} />}
        label={client.displayName}
        detail={passes.length > 0 ? [visits, ...passes].join('\n') : `${visits} · ${t('noPass')}`}
        onPress={onPress}
      />
    </Card>
  );
}

export function ClientList({ studioId, q }: { studioId: string; q: string }): ReactNode {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  return (
    <PagedList
      from={useClients(studioId, q)}
      renderItem={(client) => (
        <ClientRow client={client} onPress={() => navigation.navigate('Client', { studioId, userId: client.id })} />
      )}
      empty={q ? { icon: 'magnify', text: t('noMatch', { q }) } : { icon: 'account-group-outline', text: t('none') }}
    />
  );
}
