import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Segments } from '../../components/buttons/Segments';
import { SearchBox } from '../../components/inputs/TextBox';
import { Screen } from '../../components/layout/Screen';
import { useSettled } from '../../core/timers';
import type { ScreenProps } from '../../routes/params';
import { ClientList } from './ClientList';
import { WaitingGrantList } from './WaitingGrantList';

export function ClientsScreen({ navigation, route }: ScreenProps<'Clients'>): ReactNode {
  const { studioId, view = 'clients' } = route.params;
  const { t } = useTranslation('clients');
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim());

  const footer = (
    <Button
      icon="email-plus-outline"
      label={t('grant.byEmail')}
      onPress={() => navigation.navigate('GrantByEmail', { studioId })}
    />
  );

  return (
    <Screen title={t('title')} scrolls={false} footer={footer}>
      <View className="gap-3 px-4 py-2">
        <Segments
          options={[
            { value: 'clients', label: t('title') },
            { value: 'waiting', label: t('waiting') },
          ]}
          value={view}
          onChange={(chosen) => navigation.setParams({ view: chosen })}
        />
        <SearchBox label={t('search')} value={typed} onChangeText={setTyped} />
      </View>
      {view === 'clients' ? <ClientList studioId={studioId} q={q} /> : <WaitingGrantList studioId={studioId} q={q} />}
    </Screen>
  );
}
