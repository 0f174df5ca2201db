import type { ProfileFacts } from '@eightcount/contract/schemas/profiles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../components/pictures/Avatar';
import { Picture } from '../../components/pictures/Picture';
import { Badge } from '../../components/text/Badge';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../core/format';
import type { ProfileName } from './ProfileRow';

export type Profile = ProfileName & ProfileFacts;

export function ProfileHeader({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation('profiles');
  const format = useFormat();
  const { kind, name, pictureUrl, bio, styleIds, followerCount } = profile;
  const bannerUrl = kind === 'studio' ? pictureUrl : null;

  return (
    <View className="gap-3">
      {bannerUrl ? (
        <View className="overflow-hidden rounded-2xl bg-panel" style={{ aspectRatio: 2 }}>
          <Picture url={bannerUrl} />
        </View>
      ) : null}
      <View className="flex-row items-center gap-4">
        {!bannerUrl && <Avatar name={name} url={pictureUrl} size={80} />}
        <View className="flex-1">
          <Text variant="title">{name}</Text>
          <Text variant="detail">
            {t('followers', { count: followerCount, number: followerCount.toLocaleString(format.locale) })}
          </Text>
        </View>
      </View>
      {bio ? <Text>{bio}</Text> : null}
      {styleIds.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {styleIds.map((id) => (
            <Badge key={id} label={format.style(id)} />
          ))}
        </View>
      )}
    </View>
  );
}
