import { MAX_CAPTION_LENGTH } from '@eightcount/contract/schemas/videos';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '../../../components/forms/typed';
import type { VideoDetailsControl } from '../../../core/videoDetails';

export function CaptionField({ control }: { control: VideoDetailsControl }): ReactNode {
  const { t } = useTranslation('videos', { keyPrefix: 'fields' });
  const hint = t('captionHint', { limit: MAX_CAPTION_LENGTH });
  return <FormText control={control} name="caption" label={t('caption')} hint={hint} multiline />;
}
