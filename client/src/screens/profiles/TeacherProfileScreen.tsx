import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { useTeacherProfile } from '../../hooks/profiles';
import { useMe } from '../../hooks/users';
import type { ScreenProps } from '../../routes/params';
import { ProfileFrame } from './ProfileFrame';
import { ProfileGroup } from './ProfileRow';

export function TeacherProfileScreen({ route }: ScreenProps<'TeacherProfile'>): ReactNode {
  const { t } = useTranslation('profiles');
  const me = useMe();
  const profile = useTeacherProfile(route.params.teacherId);

  return (
    <LoadedScreen title={t('teacher')} from={profile}>
      {(teacher) => (
        <ProfileFrame
          profile={{ ...teacher, kind: 'teacher', name: teacher.displayName, pictureUrl: teacher.avatarUrl }}
          isOwn={teacher.id === me.id}
        >
          <ProfileGroup title={t('teachesAt')} profiles={teacher.studios} />
        </ProfileFrame>
      )}
    </LoadedScreen>
  );
}
