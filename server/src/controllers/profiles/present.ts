import type { ProfileSummary } from '@eightcount/contract/schemas/profiles';
import type { Context } from '../../core/context';
import { mediaUrl } from '../../core/mediaLinks';
import type { SummaryRow } from '../../queries/profiles/summaries';

export function presentProfileSummary(
  context: Context,
  { id, kind, name, pictureKey, address }: SummaryRow,
): ProfileSummary {
  return { id, kind, name, pictureUrl: mediaUrl(context, pictureKey), address };
}
