import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { InfoRow, LinkRow } from '../../components/menus/rows';
import { useConfirm } from '../../core/confirm';
import { useSignOut, useSignOutEverywhere } from '../../hooks/auth';
import { useUnsentPracticeCount } from '../../hooks/practice';
import { useMe } from '../../hooks/users';
import { useDrafts } from '../../stores/uploads';

export function AccountGroup(): ReactNode {
  const { t } = useTranslation('account');
  const { navigate } = useNavigation();
  const { email } = useMe();
  const confirm = useConfirm();
  const unsentCount = useUnsentPracticeCount() + useDrafts((state) => state.drafts.length);
  const signOuts = { here: useSignOut(), everywhere: useSignOutEverywhere() };

  async function signOut(where: keyof typeof signOuts): Promise<void> {
    const question = t(`signOut.${where}`, { returnObjects: true });
    const message = unsentCount > 0 ? `${t('signOut.unsent')} ${question.message}` : question.message;
    if (await confirm({ ...question, message })) signOuts[where].mutate();
  }

  return (
    <MenuGroup title={t('settings.account')}>
      <InfoRow icon="email-outline" label={t('settings.signedInAs')} detail={email} />
      <LinkRow isDestructive icon="logout" label={t('settings.signOut')} onPress={() => signOut('here')} />
      <LinkRow
        isDestructive
        icon="cellphone-off"
        label={t('settings.signOutEverywhere')}
        onPress={() => signOut('everywhere')}
      />
      <LinkRow
        isDestructive
        icon="delete-outline"
        label={t('deletion.title')}
        onPress={() => navigate('DeleteAccount')}
      />
    </MenuGroup>
  );
}
