import type { PassesQuery } from '@eightcount/contract/schemas/plans';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Segments } from '../../components/buttons/Segments';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { PassCard } from '../../components/plans/PassCard';
import { showToast } from '../../core/toast';
import { useAllSubscriptions } from '../../hooks/plans';
import { useBilling, useRestorePurchases } from '../../hooks/purchases';
import type { ScreenProps } from '../../routes/params';
import { GrantOffers } from './GrantOffers';

const VIEWS = ['current', 'ended'] as const;

function RestoreButton(): ReactNode {
  const { t } = useTranslation('plans');
  const restore = useRestorePurchases((found) =>
    showToast(found > 0 ? { title: t('restore.done') } : { type: 'info', title: t('restore.nothing') }),
  );
  return (
    <Button
      kind="link"
      icon="restore"
      label={t('restore.action')}
      isBusy={restore.isPending}
      onPress={restore.mutate}
    />
  );
}

export function SubscriptionsScreen({ navigation }: ScreenProps<'Subscriptions'>): ReactNode {
  const { t } = useTranslation('plans');
  const [view, setView] = useState<PassesQuery['when']>('current');
  const passes = useAllSubscriptions(view);
  const billing = useBilling();

  const findStudio = {
    label: t('subscriptions.findStudio'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
  };
  const header = (
    <>
      <GrantOffers />
      <Segments
        options={VIEWS.map((value) => ({ value, label: t(`subscriptions.${value}`) }))}
        value={view}
        onChange={(chosen) => setView(chosen)}
      />
    </>
  );

  return (
    <Screen title={t('subscriptions.title')} scrolls={false} footer={billing && <RestoreButton />}>
      <PagedList
        from={passes}
        header={header}
        renderItem={(pass) => (
          <PassCard pass={pass} onPress={() => navigation.navigate('Subscription', { subscriptionId: pass.id })} />
        )}
        empty={
          view === 'current'
            ? { icon: 'wallet-membership', text: t('subscriptions.noneCurrent'), action: findStudio }
            : { icon: 'history', text: t('subscriptions.noneEnded') }
        }
      />
    </Screen>
  );
}
