import { MEGABYTE } from '@eightcount/contract/rules/videos';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Meter } from '../../components/charts/Meter';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { SwitchRow } from '../../components/menus/rows';
import { Text } from '../../components/text/Text';
import { useConfirm } from '../../core/confirm';
import { MAX_DOWNLOAD_BYTES, MAX_DOWNLOADS, totalBytes } from '../../core/downloadLimits';
import { useLatestSavedVideos } from '../../hooks/downloads';
import { useDownloads, useDownloadSetting } from '../../stores/downloads';

const CAP_MEGABYTES = MAX_DOWNLOAD_BYTES / MEGABYTE;

export function DownloadsScreen(): ReactNode {
  const { t } = useTranslation('videos', { keyPrefix: 'downloads' });
  const confirm = useConfirm();
  const isOn = useDownloadSetting((state) => state.isOn);
  const videos = useDownloads((state) => state.videos);
  const missing = (useLatestSavedVideos().data?.items.length ?? 0) - videos.length;
  const usedBytes = totalBytes(videos);

  async function turn(on: boolean): Promise<void> {
    const deletesFiles = !on && videos.length > 0;
    if (deletesFiles && !(await confirm(t('turnOff', { returnObjects: true })))) return;
    useDownloadSetting.setState({ isOn: on });
  }

  return (
    <Screen title={t('title')}>
      <MenuGroup note={t('note', { videos: MAX_DOWNLOADS, megabytes: CAP_MEGABYTES })}>
        <SwitchRow label={t('switch')} detail={t('switchDetail')} isOn={isOn} onChange={turn} />
      </MenuGroup>
      <Section title={t('space')}>
        <Card>
          <Text variant="strong">{t('used', { used: Math.ceil(usedBytes / MEGABYTE), cap: CAP_MEGABYTES })}</Text>
          <Meter share={usedBytes / MAX_DOWNLOAD_BYTES} />
          <Text variant="detail">{t('count', { count: videos.length })}</Text>
          {missing > 0 && <Text variant="detail">{t('missing', { count: missing })}</Text>}
        </Card>
      </Section>
    </Screen>
  );
}
