import type { Page } from '@eightcount/contract/schemas/common';
import type { Invitation } from '@eightcount/contract/schemas/studios';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Screen } from '../../components/layout/Screen';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { InfoRow } from '../../components/menus/rows';
import { Avatar } from '../../components/pictures/Avatar';
import { useConfirm } from '../../core/confirm';
import { useDeclineInvitation, useInvitations } from '../../hooks/studios';
import { useMe } from '../../hooks/users';

export function TeachingStudiosScreen(): ReactNode {
  const { t } = useTranslation('studios');
  const { email } = useMe();
  const confirm = useConfirm();
  const invitations = useInvitations();
  const leave = useDeclineInvitation();

  async function askToLeave({ id, studio: { name } }: Invitation): Promise<void> {
    if (await confirm(t('teaching.leaveQuestion', { returnObjects: true, name }))) leave.mutate(id);
  }

  function renderRow(invitation: Invitation): ReactNode {
    const { name, pictureUrl, address } = invitation.studio;
    return (
      <InfoRow
        key={invitation.id}
        leading={<Avatar name={name} url={pictureUrl} size={40} />}
        label={name}
        detail={invitation.canCheckIn ? `${address}\n${t('teaching.checksIn')}` : address}
        trailing={
          <IconButton icon="logout" label={t('teaching.leave', { name })} onPress={() => askToLeave(invitation)} />
        }
      />
    );
  }

  function renderStudios({ items }: Page<Invitation>): ReactNode {
    const accepted = items.filter(({ status }) => status === 'active');
    const howToJoin = t('teaching.howToJoin', { email });
    if (accepted.length === 0) return <EmptyState icon="storefront-outline" text={howToJoin} />;
    return <MenuGroup note={howToJoin}>{accepted.map(renderRow)}</MenuGroup>;
  }

  return (
    <Screen title={t('teaching.studios')} onRefresh={invitations.refetch}>
      <Loaded from={invitations}>{renderStudios}</Loaded>
    </Screen>
  );
}
