import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow } from '../../components/menus/rows';

const GROUPS = [
  {
    name: 'daily',
    rows: [
      { screen: 'Schedule', icon: 'calendar-week-outline' },
      { screen: 'Clients', icon: 'account-group-outline' },
      { screen: 'StudioPlans', icon: 'card-account-details-star-outline' },
    ],
  },
  {
    name: 'studio',
    rows: [
      { screen: 'Teachers', icon: 'human-male-board' },
      { screen: 'Rooms', icon: 'door' },
      { screen: 'StudioDetails', icon: 'storefront-edit-outline' },
    ],
  },
  {
    name: 'audience',
    rows: [
      { screen: 'StudioProfile', icon: 'eye-outline' },
      { screen: 'Upload', icon: 'movie-open-plus-outline' },
      { screen: 'Insights', icon: 'chart-line' },
    ],
  },
  {
    name: 'data',
    rows: [
      { screen: 'Import', icon: 'file-import-outline' },
      { screen: 'Export', icon: 'file-export-outline' },
    ],
  },
] as const;

export function DashboardMenu({ studioId }: { studioId: string }): ReactNode {
  const { t } = useTranslation('studios');
  const { navigate } = useNavigation();

  return GROUPS.map(({ name, rows }) => (
    <MenuGroup key={name} title={t(`dashboard.groups.${name}`)}>
      {rows.map(({ screen, icon }) => (
        <LinkRow
          key={screen}
          icon={icon}
          label={t(`dashboard.rows.${screen}`)}
          onPress={() => navigate(screen, { studioId })}
        />
      ))}
    </MenuGroup>
  ));
}
