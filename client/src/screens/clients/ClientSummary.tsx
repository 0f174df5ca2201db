import type { Client } from '@eightcount/contract/schemas/clients';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Section } from '../../components/layout/Section';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow } from '../../components/menus/rows';
import { Avatar } from '../../components/pictures/Avatar';
import { PassCard } from '../../components/plans/PassCard';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../core/format';
import { wallClock } from '../../core/wallClock';

export function ClientSummary({ studioId, client }: { studioId: string; client: Client }): ReactNode {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  const format = useFormat();
  const { lastVisitAt, passes } = client;
  const visits = t('visits', { count: client.visitCount });

  return (
    <>
      <View className="flex-row items-center gap-4">
        <Avatar name={client.displayName} url={client.avatarUrl} size={72} />
        <View className="flex-1">
          <Text variant="heading">{client.displayName}</Text>
          {client.typedEmail ? (
            <Text variant="detail" selectable>
              {client.typedEmail}
            </Text>
          ) : null}
          <Text variant="detail">{t('client.since', { date: format.date(wallClock(client.clientSince)) })}</Text>
          <Text variant="detail">
            {lastVisitAt ? t('client.lastVisit', { visits, date: format.date(wallClock(lastVisitAt)) }) : visits}
          </Text>
        </View>
      </View>
      <Section title={t('client.passes')}>
        {passes.length === 0 && <Text variant="detail">{t('client.noPasses')}</Text>}
        {passes.map((pass) => (
          <PassCard
            key={pass.id}
            pass={pass}
            onPress={() => navigation.navigate('ClientPass', { studioId, passId: pass.id })}
          />
        ))}
        <MenuGroup>
          <LinkRow
            icon="history"
            label={t('client.endedPasses')}
            onPress={() => navigation.navigate('EndedPasses', { studioId, userId: client.id })}
          />
        </MenuGroup>
      </Section>
    </>
  );
}
