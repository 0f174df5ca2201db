import { linkUrl } from '@eightcount/contract/links';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { showFailure } from './toast';

export interface SharedLink {
  screen: 'Session' | 'Training' | 'TeacherProfile' | 'StudioProfile';
  id: string;
  /** What the link leads to, in a few words. */
  title: string;
}

/** Opens the system's share sheet with a link to a screen. */
export function useShareLink(): (link: SharedLink) => void {
  const { t } = useTranslation('discover');

  return ({ screen, id, title }) => {
    // Android shares only the message, so the link stands in it.
    Share.share({ title, message: t('shareMessage', { title, link: linkUrl(screen, id) }) }).catch(showFailure);
  };
}
