import type { Breakdowns, VideoSection } from '@eightcount/contract/schemas/training';
import type { Video } from '@eightcount/contract/schemas/videos';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded, type Loadable } from '../../components/feedback/Loaded';
import { Sheet } from '../../components/layout/Sheet';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { Text } from '../../components/text/Text';
import { useConfirm } from '../../core/confirm';
import { useAddSection, useRemoveSection, useRenameSection } from '../../hooks/training';
import { fitLoop } from './drill/loop';
import { SectionNameSheet } from './SectionNameSheet';
import { SectionRow } from './SectionRow';
import { TeacherSections } from './TeacherSections';
import { spanTimecode } from './timecode';
import { useDrill, useDrillState } from './useDrill';

interface Props {
  video: Video;
  breakdowns: Loadable<Breakdowns>;
  onClose(): void;
}

function OwnSection({ section, onJump }: { section: VideoSection; onJump(): void }): ReactNode {
  const { t } = useTranslation(['training', 'common']);
  const confirm = useConfirm();
  const rename = useRenameSection();
  const remove = useRemoveSection();
  const [isRenaming, setIsRenaming] = useState(false);
  const { id, label } = section;

  async function askToRemove(): Promise<void> {
    const question = {
      title: t('sections.deleteTitle'),
      message: t('sections.deleteMessage', { label }),
      confirmLabel: t('common:delete'),
    };
    if (await confirm(question)) remove.mutate(id);
  }

  return (
    <SectionRow section={section} onJump={onJump}>
      <IconButton
        icon="pencil-outline"
        size={22}
        label={t('sections.rename', { label })}
        onPress={() => setIsRenaming(true)}
      />
      <IconButton icon="trash-can-outline" size={22} label={t('sections.delete', { label })} onPress={askToRemove} />
      {isRenaming && (
        <SectionNameSheet
          title={t('sections.renameTitle')}
          section={section}
          onSave={(name) => rename.mutateAsync({ id, ...name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </SectionRow>
  );
}

export function SectionsSheet({ video, breakdowns, onClose }: Props): ReactNode {
  const { t } = useTranslation('training');
  const { durationSec } = useDrill();
  const loop = useDrillState((state) => state.loop);
  const positionSec = useDrillState((state) => state.positionSec);
  const add = useAddSection(video.id);
  const [isAdding, setIsAdding] = useState(false);
  const span = loop ?? fitLoop({ startSec: positionSec, endSec: durationSec }, durationSec);

  const footer = (
    <>
      <Text variant="detail">
        {t(loop ? 'sections.savesLoop' : 'sections.savesRest', { span: spanTimecode(span) })}
      </Text>
      <Button icon="plus" label={t('sections.add')} onPress={() => setIsAdding(true)} />
    </>
  );

  function renderSections({ own, teacher, isPublished }: Breakdowns): ReactNode {
    if (own.sections.length === 0 && !teacher?.sections.length) {
      return <EmptyState icon="bookmark-multiple-outline" text={t('sections.empty')} />;
    }
    return (
      <>
        <MenuGroup title={t('sections.own')} note={t(isPublished && !teacher ? 'sections.public' : 'sections.private')}>
          {own.sections.map((section) => (
            <OwnSection key={section.id} section={section} onJump={onClose} />
          ))}
        </MenuGroup>
        <TeacherSections breakdown={teacher} onJump={onClose} />
      </>
    );
  }

  return (
    <Sheet title={t('sections.title')} footer={footer} onClose={onClose}>
      <Loaded from={breakdowns}>{renderSections}</Loaded>
      {isAdding && (
        <SectionNameSheet
          title={t('sections.addTitle')}
          section={{ ...span, label: '' }}
          onSave={(name) => add.mutateAsync({ ...span, ...name })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Sheet>
  );
}
