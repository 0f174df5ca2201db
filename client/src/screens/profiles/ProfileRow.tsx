import type { ProfileSummary } from '@eightcount/contract/schemas/profiles';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow } from '../../components/menus/rows';
import { Avatar } from '../../components/pictures/Avatar';

export type ProfileName = Omit<ProfileSummary, 'address'>;

export function ProfileRow({ profile, detail }: { profile: ProfileName; detail: string | null }): ReactNode {
  const { navigate } = useNavigation();
  const { id, kind, name, pictureUrl } = profile;

  return (
    <LinkRow
      leading={<Avatar name={name} url={pictureUrl} />}
      label={name}
      detail={detail}
      onPress={() =>
        kind === 'teacher' ? navigate('TeacherProfile', { teacherId: id }) : navigate('StudioProfile', { studioId: id })
      }
    />
  );
}

/** Shows nothing without profiles. */
export function ProfileGroup({ title, profiles }: { title: string; profiles: ProfileSummary[] }): ReactNode {
  return (
    <MenuGroup title={title}>
      {profiles.map((profile) => (
        <ProfileRow key={profile.id} profile={profile} detail={profile.address} />
      ))}
    </MenuGroup>
  );
}
