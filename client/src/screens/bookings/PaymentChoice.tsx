import type { Session } from '@eightcount/contract/schemas/sessions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/feedback/Loaded';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { ChoiceRow, LinkRow } from '../../components/menus/rows';
import { usePassWords } from '../../components/plans/usePassWords';
import { useStudioPlans } from '../../hooks/plans';
import type { PassOption, WaysToPay } from './useWaysToPay';

function PassRow({ pass, isChosen, onPress }: { pass: PassOption; isChosen: boolean; onPress(): void }): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'passObstacle' });
  const words = usePassWords();

  return (
    <ChoiceRow
      icon={pass.kind === 'membership' ? 'wallet-membership' : 'cards-outline'}
      label={pass.name}
      detail={
        pass.obstacle
          ? t(pass.obstacle, { date: words.endDate(pass) })
          : `${words.balance(pass)} · ${words.ending(pass)}`
      }
      isChosen={isChosen}
      isDisabled={pass.obstacle !== null}
      onPress={onPress}
    />
  );
}

interface Props {
  session: Session;
  ways: WaysToPay;
  /** What paying by card costs. */
  amount: string;
}

export function PaymentChoice({ session: { studio }, ways, amount }: Props): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'checkout' });
  const navigation = useNavigation();
  const { passes, takesCards, chosen, pick } = ways;
  const sellsPasses = useStudioPlans(studio.id).data?.items.some((plan) => plan.providerPriceId !== null);

  function buyPass(): void {
    pick(null);
    navigation.navigate('BuyPass', { studioId: studio.id });
  }

  return (
    <Loaded from={passes}>
      {(options) => (
        <MenuGroup title={t('payWith')} note={chosen ? undefined : t('askStudio', { studio: studio.name })}>
          {options.map((pass) => (
            <PassRow key={pass.id} pass={pass} isChosen={pass === chosen} onPress={() => pick(pass.id)} />
          ))}
          <ChoiceRow
            icon="credit-card-outline"
            label={t('card')}
            detail={takesCards ? t('cardNote', { amount }) : t('noCards')}
            isChosen={chosen === 'card'}
            isDisabled={!takesCards}
            onPress={() => pick('card')}
          />
          {takesCards && sellsPasses && (
            <LinkRow icon="plus-circle-outline" label={t('buyPass')} detail={t('buyPassNote')} onPress={buyPass} />
          )}
        </MenuGroup>
      )}
    </Loaded>
  );
}
