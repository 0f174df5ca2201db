import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { PassCard } from '../../components/plans/PassCard';
import { useEndedClientPasses } from '../../hooks/clients';
import type { ScreenProps } from '../../routes/params';

export function EndedPassesScreen({ navigation, route }: ScreenProps<'EndedPasses'>): ReactNode {
  const { studioId, userId } = route.params;
  const { t } = useTranslation('clients');

  return (
    <Screen title={t('client.endedPasses')} scrolls={false}>
      <PagedList
        from={useEndedClientPasses(studioId, userId)}
        renderItem={(pass) => (
          <PassCard pass={pass} onPress={() => navigation.navigate('ClientPass', { studioId, passId: pass.id })} />
        )}
        empty={{ icon: 'history', text: t('client.noEndedPasses') }}
      />
    </Screen>
  );
}
