import type { TeachingQuery } from '@eightcount/contract/schemas/sessions';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Segments } from '../../components/buttons/Segments';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { InfoRow, LinkRow } from '../../components/menus/rows';
import { useDayHeading } from '../../components/sessions/useDayHeading';
import { useTeachingSchedule } from '../../hooks/sessions';
import { useInvitations } from '../../hooks/studios';
import { useMe, useUpdateMe } from '../../hooks/users';
import { StaffSessionCard } from '../sessions/StaffSessionCard';
import { OpenInvitations } from './OpenInvitations';

const BENEFITS = [
  { name: 'videos', icon: 'movie-open-outline' },
  { name: 'schedule', icon: 'calendar-week-outline' },
  { name: 'profile', icon: 'account-heart-outline' },
] as const;

const PERIODS = ['upcoming', 'past'] as const;

function BecomeTeacher(): ReactNode {
  const { t } = useTranslation('studios');
  const { roles } = useMe();
  const invitations = useInvitations();
  const updateMe = useUpdateMe();

  return (
    <Screen
      title={t('become.title')}
      onRefresh={invitations.refetch}
      footer={
        <Button
          label={t('become.submit')}
          isBusy={updateMe.isPending}
          onPress={() => updateMe.mutate({ roles: [...roles, 'teacher'] })}
        />
      }
    >
      <OpenInvitations />
      <MenuGroup note={t('become.note')}>
        {BENEFITS.map(({ name, icon }) => (
          <InfoRow key={name} icon={icon} label={t(`become.${name}.label`)} detail={t(`become.${name}.detail`)} />
        ))}
      </MenuGroup>
    </Screen>
  );
}

function TeachingSchedule(): ReactNode {
  const { t } = useTranslation(['studios', 'common']);
  const dayHeading = useDayHeading();
  const { navigate } = useNavigation();
  const me = useMe();
  const [when, setWhen] = useState<TeachingQuery['when']>('upcoming');
  const schedule = useTeachingSchedule(when);
  const accepted = useInvitations().data?.items.filter(({ status }) => status === 'active');

  const header = (
    <>
      <OpenInvitations />
      <MenuGroup>
        <LinkRow
          icon="storefront-outline"
          label={t('teaching.studios')}
          detail={accepted?.map(({ studio }) => studio.name).join(', ')}
          onPress={() => navigate('TeachingStudios')}
        />
        <LinkRow
          icon="eye-outline"
          label={t('publicProfile')}
          onPress={() => navigate('TeacherProfile', { teacherId: me.id })}
        />
      </MenuGroup>
      <Segments
        options={PERIODS.map((value) => ({ value, label: t(`common:${value}`) }))}
        value={when}
        onChange={(picked) => setWhen(picked)}
      />
    </>
  );

  return (
    <Screen title={t('teaching.title')} scrolls={false}>
      <PagedList
        from={schedule}
        header={header}
        groupOf={dayHeading}
        empty={{ icon: 'calendar-blank-outline', text: t(`teaching.empty.${when}`) }}
        renderItem={(session) => (
          <StaffSessionCard
            session={session}
            showsDay={false}
            onPress={() => navigate('Roster', { sessionId: session.id })}
          />
        )}
      />
    </Screen>
  );
}

export function TeachingScreen(): ReactNode {
  return useMe().roles.includes('teacher') ? <TeachingSchedule /> : <BecomeTeacher />;
}
