import type { Breakdowns } from '@eightcount/contract/schemas/training';
import type { Video } from '@eightcount/contract/schemas/videos';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/feedback/Loaded';
import { Sheet } from '../../components/layout/Sheet';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { SwitchRow } from '../../components/menus/rows';
import { useSetPublished } from '../../hooks/training';
import { useMe } from '../../hooks/users';
import { CountsTool } from './CountsTool';
import { LadderTool } from './LadderTool';
import { SelfViewTool } from './SelfViewTool';
import { TeacherSections } from './TeacherSections';
import type { Tools } from './useTools';

function PublishTool({ videoId, breakdowns }: { videoId: string; breakdowns: Breakdowns }): ReactNode {
  const { t } = useTranslation('training');
  const setPublished = useSetPublished(videoId);
  return (
    <MenuGroup title={t('breakdown.own')}>
      <SwitchRow
        icon="school-outline"
        label={t('breakdown.publish')}
        detail={t('breakdown.publishDetail')}
        isOn={breakdowns.isPublished}
        onChange={setPublished.mutate}
      />
    </MenuGroup>
  );
}

export function ToolsSheet({ video, tools, onClose }: { video: Video; tools: Tools; onClose(): void }): ReactNode {
  const { t } = useTranslation('training');
  const isCreator = useMe().id === video.creatorId;

  return (
    <Sheet title={t('tools')} onClose={onClose}>
      <SelfViewTool tools={tools} onStart={onClose} />
      <LadderTool onStart={onClose} />
      <Loaded from={tools.breakdowns}>
        {(breakdowns) => (
          <>
            <CountsTool videoId={video.id} tools={tools} onStart={onClose} />
            {isCreator && <PublishTool videoId={video.id} breakdowns={breakdowns} />}
            <TeacherSections breakdown={breakdowns.teacher} onJump={onClose} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
