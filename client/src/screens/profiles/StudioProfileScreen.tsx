import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/feedback/Loaded';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { Section } from '../../components/layout/Section';
import { PlanCard } from '../../components/plans/PlanCard';
import { useStudioPlans } from '../../hooks/plans';
import { useStudioProfile } from '../../hooks/profiles';
import { useMe } from '../../hooks/users';
import type { ScreenProps } from '../../routes/params';
import { ProfileFrame } from './ProfileFrame';
import { ProfileGroup } from './ProfileRow';
import { StudioLocation } from './StudioLocation';

function PlansOnSale({ studioId }: { studioId: string }): ReactNode {
  const { t } = useTranslation('profiles');
  const { navigate } = useNavigation();
  const plans = useStudioPlans(studioId);
  if (plans.data?.items.length === 0) return null;

  return (
    <Section title={t('plans')}>
      <Loaded from={plans}>
        {({ items }) =>
          items.map((plan) => (
            <PlanCard key={plan.id} plan={plan} onPress={() => navigate('BuyPass', { studioId, planId: plan.id })} />
          ))
        }
      </Loaded>
    </Section>
  );
}

export function StudioProfileScreen({ route }: ScreenProps<'StudioProfile'>): ReactNode {
  const { t } = useTranslation('profiles');
  const me = useMe();
  const profile = useStudioProfile(route.params.studioId);

  return (
    <LoadedScreen title={t('studio')} from={profile}>
      {(studio) => (
        <ProfileFrame profile={{ ...studio, kind: 'studio' }} isOwn={studio.ownerId === me.id}>
          <PlansOnSale studioId={studio.id} />
          <ProfileGroup title={t('teachers')} profiles={studio.teachers} />
          <StudioLocation studio={studio} />
        </ProfileFrame>
      )}
    </LoadedScreen>
  );
}
