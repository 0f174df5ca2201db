import type { StudioTeacher } from '@eightcount/contract/schemas/studios';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/layout/Sheet';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow, SwitchRow } from '../../components/menus/rows';
import { useConfirm } from '../../core/confirm';
import { useRemoveTeacher, useSetTeacherRights } from '../../hooks/studios';

interface Props {
  studioId: string;
  member: StudioTeacher;
  onClose(): void;
}

/** What an owner can do with a teacher, or with an invitation that is still open. */
export function TeacherSheet({
  studioId,
  member: { id, status, email, teacher, canCheckIn },
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation('studios');
  const { navigate } = useNavigation();
  const confirm = useConfirm();
  const setRights = useSetTeacherRights(studioId, id);
  const remove = useRemoveTeacher(studioId);
  const name = teacher?.displayName ?? email ?? '';

  function openProfile(teacherId: string): void {
    onClose();
    navigate('TeacherProfile', { teacherId });
  }

  async function askToRemove(): Promise<void> {
    if (await confirm(t(`teachers.${status}.question`, { returnObjects: true, name })))
      remove.mutate(id, { onSuccess: onClose });
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <MenuGroup>
        <SwitchRow
          icon="qrcode-scan"
          label={t('teachers.checkIn')}
          detail={t('teachers.checkInHint')}
          isOn={canCheckIn}
          onChange={(isOn) => setRights.mutate({ canCheckIn: isOn })}
        />
        {teacher && <LinkRow icon="eye-outline" label={t('publicProfile')} onPress={() => openProfile(teacher.id)} />}
        <LinkRow
          isDestructive
          icon="account-remove-outline"
          label={t(`teachers.${status}.remove`)}
          onPress={askToRemove}
        />
      </MenuGroup>
    </Sheet>
  );
}
