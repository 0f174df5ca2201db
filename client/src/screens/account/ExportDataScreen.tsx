import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FailureNotice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { InfoRow } from '../../components/menus/rows';
import { Text } from '../../components/text/Text';
import { useExportOwnData } from '../../hooks/account';

const PARTS = [
  { part: 'profile', icon: 'account-outline' },
  { part: 'bookings', icon: 'ticket-confirmation-outline' },
  { part: 'progress', icon: 'chart-bar' },
  { part: 'community', icon: 'comment-outline' },
  { part: 'videos', icon: 'movie-open-outline' },
] as const;

export function ExportDataScreen(): ReactNode {
  const { t } = useTranslation('account');
  const exportData = useExportOwnData();

  const footer = (
    <>
      <FailureNotice error={exportData.error} />
      <Button
        icon="export-variant"
        label={t('export.action')}
        isBusy={exportData.isPending}
        onPress={exportData.mutate}
      />
    </>
  );

  return (
    <Screen title={t('export.title')} footer={footer}>
      <Text>{t('export.intro')}</Text>
      <MenuGroup title={t('export.contents')} note={t('export.note')}>
        {PARTS.map(({ part, icon }) => (
          <InfoRow key={part} icon={icon} label={t(`export.parts.${part}`)} />
        ))}
      </MenuGroup>
    </Screen>
  );
}
