import type { ProfileSummary } from '@eightcount/contract/schemas/profiles';
import type { ReactNode } from 'react';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow } from '../../components/menus/rows';
import { Avatar } from '../../components/pictures/Avatar';
import { useOpenProfile } from './useOpenProfile';

export type ProfileName = Omit<ProfileSummary, 'address'>;

export function ProfileRow({ profile, detail }: { profile: ProfileName; detail: string | null }): ReactNode {
  const openProfile = useOpenProfile();
  const { id, kind, name, pictureUrl } = profile;

  return (
    <LinkRow
      leading={<Avatar name={name} url={pictureUrl} />}
      label={name}
      detail={detail}
      onPress={() => openProfile(kind, id)}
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
