import type { StudioSummary } from '@eightcount/contract/schemas/studios';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { LinkRow } from '../../components/menus/rows';
import { Avatar } from '../../components/pictures/Avatar';

type Answer = Pick<ButtonProps, 'isBusy' | 'onPress'>;

interface Props {
  studio: StudioSummary;
  title: string;
  accept: Answer;
  decline: Answer;
  children: ReactNode;
}

/** Something that a studio offers the user, who accepts or declines it. */
export function OfferCard({ studio, title, accept, decline, children }: Props): ReactNode {
  const { t } = useTranslation('studios');
  const { navigate } = useNavigation();

  return (
    <Card className="gap-2 px-4 pb-4 pt-2">
      <LinkRow
        leading={<Avatar name={studio.name} url={studio.pictureUrl} />}
        label={title}
        detail={studio.address}
        onPress={() => navigate('StudioProfile', { studioId: studio.id })}
      />
      {children}
      <View className="flex-row flex-wrap gap-2 pt-1">
        <View className="grow">
          <Button kind="outline" label={t('offer.decline')} {...decline} />
        </View>
        <View className="grow">
          <Button kind="quiet" label={t('offer.accept')} {...accept} />
        </View>
      </View>
    </Card>
  );
}
