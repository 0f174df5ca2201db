import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { ChipsField } from '../../components/inputs/ChipsField';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { SwitchRow } from '../../components/menus/rows';
import { SPEEDS, type Ladder } from './drill/ladder';
import { useDrill, useDrillState } from './useDrill';

const USUAL_LADDER: Ladder = { firstSpeed: 0.5, passesPerSpeed: 3 };
const FIRST_SPEEDS = SPEEDS.filter((speed) => speed < 1);
const PASSES = [1, 2, 3, 5];

export function LadderTool({ onStart }: { onStart(): void }): ReactNode {
  const { t } = useTranslation('training');
  const drill = useDrill();
  const ladder = useDrillState((state) => state.ladder);

  function start(): void {
    drill.play();
    onStart();
  }

  return (
    <MenuGroup>
      <SwitchRow
        icon="stairs-up"
        label={t('ladder.title')}
        detail={t('ladder.detail')}
        isOn={ladder !== null}
        onChange={(isOn) => (isOn ? drill.setUpLadder(USUAL_LADDER) : drill.stopLadder())}
      />
      {ladder && (
        <View className="gap-2 py-3">
          <ChipsField
            label={t('ladder.firstSpeed')}
            options={FIRST_SPEEDS.map((speed) => ({ value: speed, label: t('speed', { speed }) }))}
            value={ladder.firstSpeed}
            onChange={(firstSpeed) => drill.setUpLadder({ ...ladder, firstSpeed })}
          />
          <ChipsField
            label={t('ladder.passes')}
            options={PASSES.map((passes) => ({ value: passes, label: String(passes) }))}
            value={ladder.passesPerSpeed}
            onChange={(passesPerSpeed) => drill.setUpLadder({ ...ladder, passesPerSpeed })}
          />
          <Button kind="quiet" icon="play" label={t('ladder.start')} onPress={start} />
        </View>
      )}
    </MenuGroup>
  );
}
