import { isRecurring } from '@eightcount/contract/rules/passes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/feedback/Loaded';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { InfoRow, LinkRow } from '../../components/menus/rows';
import { CreditHistory } from '../../components/plans/CreditHistory';
import { PassCard } from '../../components/plans/PassCard';
import { useCreditHistory, useSubscription } from '../../hooks/plans';
import type { ScreenProps } from '../../routes/params';
import { MembershipMenu } from './MembershipMenu';

export function SubscriptionScreen({ navigation, route }: ScreenProps<'Subscription'>): ReactNode {
  const { t } = useTranslation('plans');
  const subscription = useSubscription(route.params.subscriptionId);
  const history = useCreditHistory(route.params.subscriptionId);

  return (
    <Screen title={t('pass.title')} scrolls={false}>
      <Loaded from={subscription}>
        {(pass) => (
          <CreditHistory
            from={history}
            header={
              <>
                <PassCard pass={pass} />
                {pass.status === 'past_due' && <Notice tone="caution" text={t('pass.pastDue')} />}
                {pass.source === 'return' && <Notice text={t('pass.returned')} />}
                {isRecurring(pass) && <MembershipMenu pass={pass} />}
                <MenuGroup>
                  {pass.source === 'grant' && (
                    <InfoRow icon="gift-outline" label={t('history.grant')} detail={pass.note} />
                  )}
                  <LinkRow
                    icon="calendar-search"
                    label={t('pass.findSession')}
                    onPress={() => navigation.navigate('StudioProfile', { studioId: pass.studioId })}
                  />
                  <LinkRow
                    icon="wallet-plus-outline"
                    label={t('pass.buyAnother')}
                    onPress={() => navigation.navigate('BuyPass', { studioId: pass.studioId })}
                  />
                </MenuGroup>
              </>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
