import type { Invitation } from '@eightcount/contract/schemas/studios';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { LinkRow } from '../../components/menus/rows';
import { Avatar } from '../../components/pictures/Avatar';
import { Text } from '../../components/text/Text';
import { useConfirm } from '../../core/confirm';
import { useAcceptInvitation, useDeclineInvitation, useInvitations } from '../../hooks/studios';

function InvitationCard({ invitation: { id, studio } }: { invitation: Invitation }): ReactNode {
  const { t } = useTranslation('studios');
  const { navigate } = useNavigation();
  const confirm = useConfirm();
  const accept = useAcceptInvitation();
  const decline = useDeclineInvitation();
  const { name } = studio;

  async function askToDecline(): Promise<void> {
    if (await confirm(t('invitation.declineQuestion', { returnObjects: true, name }))) decline.mutate(id);
  }

  return (
    <Card className="gap-2 px-4 pb-4 pt-2">
      <LinkRow
        leading={<Avatar name={name} url={studio.pictureUrl} />}
        label={t('invitation.title', { name })}
        detail={studio.address}
        onPress={() => navigate('StudioProfile', { studioId: studio.id })}
      />
      <Text variant="detail">{t('invitation.explanation')}</Text>
      <View className="flex-row gap-3 pt-1">
        <View className="flex-1">
          <Button kind="outline" label={t('invitation.decline')} isBusy={decline.isPending} onPress={askToDecline} />
        </View>
        <View className="flex-1">
          <Button
            kind="quiet"
            label={t('invitation.accept')}
            isBusy={accept.isPending}
            onPress={() => accept.mutate(id)}
          />
        </View>
      </View>
    </Card>
  );
}

export function OpenInvitations(): ReactNode {
  const invitations = useInvitations().data?.items ?? [];
  return invitations
    .filter(({ status }) => status === 'invited')
    .map((invitation) => <InvitationCard key={invitation.id} invitation={invitation} />);
}
