import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/layout/Card';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useFollowing } from '../../hooks/profiles';
import type { ScreenProps } from '../../routes/params';
import { ProfileRow } from './ProfileRow';

export function FollowingScreen({ navigation }: ScreenProps<'Following'>): ReactNode {
  const { t } = useTranslation('profiles');
  const following = useFollowing();

  return (
    <Screen title={t('following.title')} scrolls={false}>
      <PagedList
        from={following}
        renderItem={(profile) => (
          <Card className="px-4 py-1">
            <ProfileRow profile={profile} detail={profile.address ?? t('teacher')} />
          </Card>
        )}
        empty={{
          icon: 'account-heart-outline',
          text: t('following.none'),
          action: { label: t('following.find'), onPress: () => navigation.navigate('Search') },
        }}
      />
    </Screen>
  );
}
