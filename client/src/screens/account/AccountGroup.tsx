import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { InfoRow, LinkRow } from '../../components/menus/rows';
import { useConfirm } from '../../core/confirm';
import { useSignOut, useSignOutEverywhere } from '../../hooks/auth';
import { useMe } from '../../hooks/users';

export function AccountGroup(): ReactNode {
  const { t } = useTranslation('account');
  const { navigate } = useNavigation();
  const { email } = useMe();
  const confirm = useConfirm();
  const signOuts = { here: useSignOut(), everywhere: useSignOutEverywhere() };

  async function signOut(where: keyof typeof signOuts): Promise<void> {
    if (await confirm(t(`signOut.${where}`, { returnObjects: true }))) signOuts[where].mutate();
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
