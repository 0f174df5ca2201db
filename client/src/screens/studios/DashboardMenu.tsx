import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow } from '../../components/menus/rows';

const GROUPS = [
  {
    name: 'daily',
    rows: [
      { screen: 'Schedule', label: 'sessions:schedule.title', icon: 'calendar-week-outline' },
      { screen: 'Clients', label: 'clients:title', icon: 'account-group-outline' },
      { screen: 'StudioPlans', label: 'plans:manage.title', icon: 'card-account-details-star-outline' },
    ],
  },
  {
    name: 'studio',
    rows: [
      { screen: 'Teachers', label: 'teachers.title', icon: 'human-male-board' },
      { screen: 'Rooms', label: 'rooms.title', icon: 'door' },
      { screen: 'StudioDetails', label: 'details.title', icon: 'storefront-edit-outline' },
    ],
  },
  {
    name: 'audience',
    rows: [
      { screen: 'StudioProfile', label: 'publicProfile', icon: 'eye-outline' },
      { screen: 'Upload', label: 'reports:videos.post', icon: 'movie-open-plus-outline' },
      { screen: 'Insights', label: 'reports:insights.title', icon: 'chart-line' },
    ],
  },
  {
    name: 'data',
    rows: [
      { screen: 'Import', label: 'imports:title', icon: 'file-import-outline' },
      { screen: 'Export', label: 'reports:export.title', icon: 'file-export-outline' },
    ],
  },
] as const;

export function DashboardMenu({ studioId }: { studioId: string }): ReactNode {
  const { t } = useTranslation(['studios', 'sessions', 'clients', 'plans', 'reports', 'imports']);
  const { navigate } = useNavigation();

  return GROUPS.map(({ name, rows }) => (
    <MenuGroup key={name} title={t(`dashboard.groups.${name}`)}>
      {rows.map(({ screen, label, icon }) => (
        <LinkRow key={screen} icon={icon} label={t(label)} onPress={() => navigate(screen, { studioId })} />
      ))}
    </MenuGroup>
  ));
}
