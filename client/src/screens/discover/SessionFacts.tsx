import type { Session } from '@eightcount/contract/schemas/sessions';
import { addMinutes } from 'date-fns/addMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { InfoRow, LinkRow } from '../../components/menus/rows';
import { useDayHeading } from '../../components/sessions/useDayHeading';
import { Icon, type IconName } from '../../components/text/Icon';
import { useFormat } from '../../core/format';
import { localStartOf, wallClock } from '../../core/wallClock';
import { useAddToCalendar } from '../bookings/useAddToCalendar';
import { ProfileRow } from '../profiles/ProfileRow';

/** As wide as an avatar, so that the rows line up. */
function RowIcon({ name }: { name: IconName }): ReactNode {
  return (
    <View className="w-[44px] items-center">
      <Icon name={name} size={26} />
    </View>
  );
}

export function SessionFacts({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation(['discover', 'bookings', 'profiles', 'common']);
  const format = useFormat();
  const dayHeading = useDayHeading();
  const addToCalendar = useAddToCalendar();
  const { teacher, studio, durationMin } = session;
  const end = wallClock(addMinutes(session.startsAt, durationMin), session.utcOffsetMin);
  const hours = `${format.time(localStartOf(session))} – ${format.time(end)} · ${t('common:minutes', { count: durationMin })}`;

  return (
    <MenuGroup note={session.isPublic ? undefined : t('session.private')}>
      <InfoRow
        leading={<RowIcon name="clock-outline" />}
        label={dayHeading(session)}
        detail={[hours, format.ownTime(session)].filter(Boolean).join('\n')}
      />
      {teacher && (
        <ProfileRow
          profile={{ kind: 'teacher', id: teacher.id, name: teacher.displayName, pictureUrl: teacher.avatarUrl }}
          detail={t('profiles:teacher')}
        />
      )}
      <ProfileRow profile={{ ...studio, kind: 'studio' }} detail={session.roomName ?? t('profiles:studio')} />
      {session.status === 'scheduled' && (
        <LinkRow
          leading={<RowIcon name="calendar-plus" />}
          label={t('bookings:calendar.add')}
          onPress={() => addToCalendar(session)}
        />
      )}
    </MenuGroup>
  );
}
