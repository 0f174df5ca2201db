import type { Client } from '@eightcount/contract/schemas/clients';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { InfoRow, LinkRow } from '../../components/menus/rows';
import { Avatar } from '../../components/pictures/Avatar';
import { usePassWords } from '../../components/plans/usePassWords';

interface Props {
  client: Client;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A client, with their visits and the passes that aren't used up. */
export function ClientCard({ client, trailing, onPress }: Props): ReactNode {
  const { t } = useTranslation(['clients', 'plans']);
  const words = usePassWords();
  const visits = t('visits', { count: client.visitCount });
  const passes = client.passes
    .filter((pass) => pass.creditsLeft !== 0)
    .map((pass) => `${pass.name} · ${pass.status === 'past_due' ? t('plans:status.past_due') : words.balance(pass)}`);

  const row = {
    leading: <Avatar name={client.displayName} url={client.avatarUrl} />,
    label: client.displayName,
    detail: passes.length > 0 ? [visits, ...passes].join('\n') : `${visits} · ${t('noCredits')}`,
    trailing,
  };
  return <Card className="px-4 py-1">{onPress ? <LinkRow {...row} onPress={onPress} /> : <InfoRow {...row} />}</Card>;
}
