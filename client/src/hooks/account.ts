import type { DeletionPreview } from '@eightcount/contract/schemas/account';
import type { User } from '@eightcount/contract/schemas/users';
import { useTranslation } from 'react-i18next';
import { showToast } from '../core/toast';
import { today } from '../core/wallClock';
import { usePorts } from '../providers/ports';
import { accountService } from '../services/account';
import { fetchBytes } from '../services/api';
import { forgetSignIn } from './auth';
import { useChange, useData, type Change, type Data } from './serverData';

export function useExportOwnData(): Change {
  const { documents } = usePorts();

  async function exportData(): Promise<void> {
    const bytes = await fetchBytes(accountService.exportData.route);
    await documents.shareFile({ name: `eightcount-${today()}.json`, mimeType: 'application/json', bytes });
  }

  return useChange(exportData, { showsOwnFailure: true });
}

export function useDeletionPreview(): Data<DeletionPreview> {
  return useData(accountService.previewDeletion, {});
}

export function useDeleteAccount(): Change<void, User> {
  const { t } = useTranslation('account');
  return useChange(() => accountService.delete(), {
    showsOwnFailure: true,
    onSuccess() {
      forgetSignIn();
      showToast({ title: t('deletion.done') });
    },
  });
}
