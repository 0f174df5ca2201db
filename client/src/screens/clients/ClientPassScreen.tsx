import type { Pass } from '@eightcount/contract/schemas/plans';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/feedback/Loaded';
import { Screen } from '../../components/layout/Screen';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { InfoRow, LinkRow } from '../../components/menus/rows';
import { CreditHistory } from '../../components/plans/CreditHistory';
import { PassCard } from '../../components/plans/PassCard';
import { useConfirm } from '../../core/confirm';
import { showToast } from '../../core/toast';
import { useClientCreditHistory, useClientPass, useEndPass } from '../../hooks/clients';
import type { ScreenProps } from '../../routes/params';

function PassSummary({ pass }: { pass: Pass }): ReactNode {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const end = useEndPass(() => showToast({ title: t('pass.ended') }));
  const isRunning = pass.status !== 'ended';

  async function askToEnd(): Promise<void> {
    const question = { title: t('pass.endTitle'), message: t('pass.endMessage'), confirmLabel: t('pass.endConfirm') };
    if (await confirm(question)) end.mutate(pass);
  }

  return (
    <>
      <PassCard pass={pass} />
      <MenuGroup>
        {pass.note !== null && <InfoRow icon="gift-outline" label={t('grant.reason')} detail={pass.note} />}
        {isRunning && pass.credits !== null && (
          <LinkRow
            icon="plus-minus-variant"
            label={t('adjust.title')}
            onPress={() => navigation.navigate('AdjustCredits', { studioId: pass.studioId, passId: pass.id })}
          />
        )}
        {isRunning && pass.source === 'grant' && (
          <LinkRow icon="close-circle-outline" label={t('pass.end')} isDestructive onPress={askToEnd} />
        )}
      </MenuGroup>
    </>
  );
}

export function ClientPassScreen({ route }: ScreenProps<'ClientPass'>): ReactNode {
  const { studioId, passId } = route.params;
  const { t } = useTranslation('clients');
  const history = useClientCreditHistory(studioId, passId);

  return (
    <Screen title={t('pass.title')} scrolls={false}>
      <Loaded from={useClientPass(studioId, passId)}>
        {(pass) => <CreditHistory from={history} header={<PassSummary pass={pass} />} />}
      </Loaded>
    </Screen>
  );
}
