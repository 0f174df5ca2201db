import type { Studio } from '@eightcount/contract/schemas/studios';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow } from '../../components/menus/rows';
import { useWaitingGrants } from '../../hooks/clients';
import { useStudioPlans } from '../../hooks/plans';
import { useNextSession } from '../../hooks/sessions';
import { useStudioTeachers } from '../../hooks/studios';

/** What a new studio has yet to do. Teachers come first, since a timetable can name only those who have accepted. */
export function FirstSteps({ studio }: { studio: Studio }): ReactNode {
  const { t } = useTranslation('studios', { keyPrefix: 'firstSteps' });
  const { navigate } = useNavigation();
  const studioId = studio.id;

  const steps = [
    {
      name: 'teachers',
      icon: 'human-male-board',
      made: useStudioTeachers(studioId).data?.items,
      onPress: () => navigate('Teachers', { studioId }),
    },
    {
      name: 'timetable',
      icon: 'calendar-import-outline',
      made: useNextSession(studio).data?.items,
      onPress: () => navigate('Import', { studioId, kind: 'timetable' }),
    },
    {
      name: 'plans',
      icon: 'card-account-details-star-outline',
      made: useStudioPlans(studioId).data?.items,
      onPress: () => navigate('PlanForm', { studioId }),
    },
    {
      name: 'clients',
      icon: 'account-group-outline',
      made: useWaitingGrants(studioId, '').data,
      onPress: () => navigate('Import', { studioId, kind: 'clients' }),
    },
  ] as const;
  if (steps.some(({ made }) => !made)) return null;

  return (
    <MenuGroup title={t('title')}>
      {steps
        .filter(({ made }) => made?.length === 0)
        .map(({ name, icon, onPress }) => (
          <LinkRow key={name} icon={icon} label={t(`${name}.label`)} detail={t(`${name}.detail`)} onPress={onPress} />
        ))}
    </MenuGroup>
  );
}
