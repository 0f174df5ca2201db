import type { Transaction } from '../../core/transaction';
import { deleteComment } from '../../queries/community/comments';
import { isPersonalProfile, type ContentRow } from '../../queries/community/content';
import { lockStudio, updateStudio } from '../../queries/studios/studios';
import { lockUser, updateUser } from '../../queries/users/users';
import { indexStudio, indexTeacher } from '../discover/searchIndex';
import { queueFileRemoval } from '../media/removal';
import { removeVideos } from '../videos/remove';

async function clearPerson(tx: Transaction, id: string): Promise<void> {
  await queueFileRemoval(tx, [(await lockUser(tx.db, id)).avatarKey]);
  await updateUser(tx.db, id, { bio: '', avatarKey: null });
}

async function clearStudio(tx: Transaction, id: string): Promise<void> {
  await queueFileRemoval(tx, [(await lockStudio(tx.db, id)).pictureKey]);
  await updateStudio(tx.db, id, { bio: '', pictureKey: null });
}

export function removeContent(tx: Transaction, content: ContentRow): Promise<void> {
  if (content.kind === 'video') return removeVideos(tx, [content.id]);
  if (content.kind === 'comment') return deleteComment(tx.db, content.id);
  return isPersonalProfile(content) ? clearPerson(tx, content.id) : clearStudio(tx, content.id);
}

const markOf = (id: string): string => id.slice(0, 4).toUpperCase();

/** Rosters and tickets need a name, so a neutral one takes its place, which reads the same in both languages. */
export async function removeName(tx: Transaction, content: ContentRow): Promise<void> {
  const { id, kind, authorId } = content;
  if (kind === 'profile' && !isPersonalProfile(content)) {
    await indexStudio(tx, await updateStudio(tx.db, id, { name: `Studio ${markOf(id)}` }));
  } else {
    await indexTeacher(tx, await updateUser(tx.db, authorId, { displayName: `User ${markOf(authorId)}` }));
  }
}
