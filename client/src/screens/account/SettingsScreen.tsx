import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow } from '../../components/menus/rows';
import { useMe, useUpdateMe } from '../../hooks/users';
import type { ScreenProps } from '../../routes/params';
import { usePreferences } from '../../stores/preferences';
import { AccountGroup } from './AccountGroup';
import { PreferenceRow } from './PreferenceRow';

export function SettingsScreen({ navigation: { navigate } }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation('account');
  const me = useMe();
  const updateMe = useUpdateMe();
  const preferences = usePreferences();

  return (
    <Screen title={t('settings.title')}>
      <MenuGroup title={t('settings.preferences')}>
        <LinkRow
          icon="bell-outline"
          label={t('settings.notifications')}
          onPress={() => navigate('NotificationSettings')}
        />
        <PreferenceRow
          icon="map-marker-distance"
          label={t('settings.units')}
          names={t('units', { returnObjects: true })}
          value={me.units}
          onChange={(units) => updateMe.mutate({ units })}
        />
        <PreferenceRow
          icon="translate"
          label={t('settings.language')}
          names={t('languages', { returnObjects: true })}
          value={preferences.language}
          onChange={(language) => usePreferences.setState({ language })}
        />
        <PreferenceRow
          icon="theme-light-dark"
          label={t('settings.theme')}
          names={t('themes', { returnObjects: true })}
          value={preferences.theme}
          onChange={(theme) => usePreferences.setState({ theme })}
        />
        <LinkRow icon="download-outline" label={t('settings.downloads')} onPress={() => navigate('Downloads')} />
      </MenuGroup>

      <MenuGroup title={t('settings.safety')}>
        <LinkRow
          icon="account-cancel-outline"
          label={t('settings.blocked')}
          onPress={() => navigate('BlockedPeople')}
        />
        <LinkRow icon="database-export-outline" label={t('export.title')} onPress={() => navigate('ExportData')} />
      </MenuGroup>

      <MenuGroup title={t('settings.about')}>
        <LinkRow icon="lifebuoy" label={t('support.title')} onPress={() => navigate('Support')} />
        <LinkRow icon="file-document-outline" label={t('terms.title')} onPress={() => navigate('Terms')} />
        <LinkRow icon="shield-lock-outline" label={t('privacy.title')} onPress={() => navigate('Privacy')} />
        <LinkRow icon="scale-balance" label={t('licences.title')} onPress={() => navigate('Licences')} />
      </MenuGroup>

      <AccountGroup />
    </Screen>
  );
}
