import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow, SwitchRow } from '../../components/menus/rows';
import type { CameraAccess } from '../../ports/camera';
import { usePorts } from '../../providers/ports';
import type { Tools } from './useTools';

export function SelfViewTool({ tools, onStart }: { tools: Tools; onStart(): void }): ReactNode {
  const { t } = useTranslation(['training', 'common']);
  const { camera } = usePorts();
  const [refusal, setRefusal] = useState<CameraAccess | null>(null);

  async function turnOn(): Promise<void> {
    const access = await camera.requestAccess();
    if (access !== 'granted') return setRefusal(access);
    tools.setShowsSelf(true);
    onStart();
  }

  return (
    <MenuGroup>
      <SwitchRow
        icon={refusal ? 'camera-off-outline' : 'camera-account'}
        label={t('self.title')}
        detail={t(refusal ? 'self.refused' : 'self.detail')}
        isOn={tools.showsSelf}
        onChange={(isOn) => (isOn ? turnOn() : tools.setShowsSelf(false))}
      />
      {refusal === 'blocked' && (
        <LinkRow icon="cog-outline" label={t('common:openSettings')} onPress={() => Linking.openSettings()} />
      )}
    </MenuGroup>
  );
}
