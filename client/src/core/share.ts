import { linkUrl } from '@eightcount/contract/links';
import { useTranslation } from 'react-i18next';
import { usePorts } from '../providers/ports';
import { showFailure } from './toast';

export interface SharedLink {
  screen: 'Session' | 'Training' | 'TeacherProfile' | 'StudioProfile';
  id: string;
  /** What the link leads to, in a few words. */
  title: string;
}

/** Opens the phone's share sheet with a link to a screen. */
export function useShareLink(): (link: SharedLink) => void {
  const { t } = useTranslation('discover');
  const { documents } = usePorts();

  return ({ screen, id, title }) => {
    documents.shareText(t('shareMessage', { title, link: linkUrl(screen, id) })).catch(showFailure);
  };
}
