import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow, SwitchRow } from '../../components/menus/rows';
import { useConfirm } from '../../core/confirm';
import { useSetCounts } from '../../hooks/training';
import type { Tools } from './useTools';

export function CountsTool({ videoId, tools, onStart }: { videoId: string; tools: Tools; onStart(): void }): ReactNode {
  const { t } = useTranslation('training');
  const confirm = useConfirm();
  const setCounts = useSetCounts(videoId);
  const { savedCounts, shownCounts } = tools;
  const areOwn = Boolean(tools.breakdowns.data?.own.counts);

  function show(isOn: boolean): void {
    tools.setShowsCounts(isOn);
    if (isOn) onStart();
  }

  function edit(): void {
    tools.setDraftCounts(savedCounts ?? {});
    onStart();
  }

  async function askToForget(): Promise<void> {
    if (await confirm(t('counts.forgetQuestion', { returnObjects: true }))) setCounts.mutate(null);
  }

  return (
    <MenuGroup>
      {savedCounts && (
        <SwitchRow
          icon="numeric-8-circle-outline"
          label={t('counts.show')}
          detail={t(areOwn ? 'counts.byYou' : 'counts.byTeacher', { bpm: savedCounts.bpm })}
          isOn={shownCounts !== null}
          onChange={show}
        />
      )}
      <LinkRow
        icon="metronome"
        label={t(savedCounts ? 'counts.adjust' : 'counts.set')}
        detail={t('counts.setDetail')}
        onPress={edit}
      />
      {areOwn && <LinkRow icon="trash-can-outline" label={t('counts.forget')} isDestructive onPress={askToForget} />}
    </MenuGroup>
  );
}
