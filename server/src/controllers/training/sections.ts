import { MAX_SECTIONS, type NewSection, type VideoSection } from '@eightcount/contract/schemas/training';
import type { Context } from '../../core/context';
import { orNotFound, Refusal } from '../../core/refusal';
import { inTransaction } from '../../core/transaction';
import { deleteSection, insertSection, listSections, updateSectionLabel } from '../../queries/training/sections';
import { lockLivingUser } from '../users/ownUser';
import { requireVisibleVideo } from '../videos/access';
import { requireWithinVideo } from './withinVideo';

function isSameSection(a: NewSection, b: NewSection): boolean {
  return a.label === b.label && a.startSec === b.startSec && a.endSec === b.endSec;
}

export async function addSection(
  context: Context,
  userId: string,
  videoId: string,
  section: NewSection,
): Promise<VideoSection> {
  requireWithinVideo(await requireVisibleVideo(context, userId, videoId), section.endSec);

  return inTransaction(context, async (tx) => {
    await lockLivingUser(tx, userId);
    const sections = await listSections(tx.db, userId, videoId);
    const repeated = sections.find((each) => isSameSection(each, section));
    if (repeated) return repeated;

    if (sections.length >= MAX_SECTIONS) throw new Refusal('too_many_sections', { max: MAX_SECTIONS });
    return insertSection(tx.db, { ...section, userId, videoId });
  });
}

export async function renameSection({ db }: Context, userId: string, id: string, label: string): Promise<VideoSection> {
  return orNotFound(await updateSectionLabel(db, userId, id, label));
}

export async function removeSection({ db }: Context, userId: string, id: string): Promise<void> {
  orNotFound(await deleteSection(db, userId, id));
}
