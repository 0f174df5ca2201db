import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@eightcount/contract/routes/account';
import { authRoutes } from '@eightcount/contract/routes/auth';
import { discoverRoutes } from '@eightcount/contract/routes/discover';
import { notificationRoutes } from '@eightcount/contract/routes/notifications';
import { placeRoutes } from '@eightcount/contract/routes/places';
import { profileRoutes } from '@eightcount/contract/routes/profiles';
import { progressRoutes } from '@eightcount/contract/routes/progress';
import { systemRoutes } from '@eightcount/contract/routes/system';
import { userRoutes } from '@eightcount/contract/routes/users';
import { mondayOf } from '@eightcount/contract/rules/localDates';
import { formWith } from '../apiClient';
import { drawPortrait } from '../art/pictures';
import { TEACHERS } from '../demo/cast';
import { newestCodeAmong } from '../routes';
import { BERLIN, type Cast, type Undo } from './tour';

export async function tourAccounts({ server, visitor, dancer, teacher }: Cast): Promise<Undo> {
  const email = `${randomUUID()}@example.com`;
  await visitor.call(systemRoutes.health);
  await visitor.call(systemRoutes.info);
  await visitor.call(userRoutes.styles);
  await visitor.call(authRoutes.requestCode, { body: { email, language: 'de' } });
  await visitor.call(authRoutes.verifyCode, { body: { email, code: newestCodeAmong(server.mailbox.mailsTo(email)) } });

  await dancer.call(userRoutes.me);
  await dancer.send(userRoutes.setPicture, {}, formWith(await drawPortrait(TEACHERS.jun.look)));
  await dancer.call(notificationRoutes.settings);
  await dancer.call(notificationRoutes.setTopic, { params: { topic: 'reminders' }, body: { isMuted: true } });
  await dancer.call(notificationRoutes.registerDevice, { body: { deviceToken: randomUUID() } });
  await dancer.call(profileRoutes.follow, { params: { id: teacher.user.id } });
  const note = await dancer.call(progressRoutes.addNote, { body: { note: 'Good class', rating: 4 } });
  await dancer.call(progressRoutes.editNote, { params: { id: note.id }, body: { note: 'Great class', rating: 5 } });

  return async () => {
    await dancer.call(progressRoutes.deleteNote, { params: { id: note.id } });
    await dancer.call(profileRoutes.unfollow, { params: { id: teacher.user.id } });
    await dancer.call(userRoutes.removePicture);
  };
}

export async function leave({ dancer, guest, teacher }: Cast): Promise<void> {
  await dancer.call(accountRoutes.delete);
  await guest.call(authRoutes.signOut);
  await teacher.call(authRoutes.signOutEverywhere);
}

/** Only reads, so it comes last, when there is most to read. */
export async function tourDiscovery({ dancer, teacher, studioId }: Cast): Promise<void> {
  const today = new Date().toISOString().slice(0, 10);
  const filters = { styleIds: 'house', levels: 'open', from: today, to: '2099-01-01', maxPriceCents: 2000 };
  await dancer.call(placeRoutes.suggest, { query: { q: 'Muenchen', country: 'DE' } });
  await dancer.call(discoverRoutes.sessions, { query: { ...BERLIN, ...filters, radiusKm: 25 } });
  await dancer.call(discoverRoutes.studios, { query: { ...BERLIN, radiusKm: 25, limit: 10 } });
  await dancer.call(discoverRoutes.month, { query: { ...BERLIN, month: today.slice(0, 7) } });
  await dancer.call(discoverRoutes.week, { query: { ...BERLIN, monday: mondayOf(today) } });
  await dancer.call(discoverRoutes.search, { query: { ...BERLIN, q: 'house' } });

  await dancer.call(profileRoutes.teacher, { params: { id: teacher.user.id } });
  await dancer.call(profileRoutes.teacherSessions, { params: { id: teacher.user.id }, query: {} });
  await dancer.call(profileRoutes.studio, { params: { id: studioId } });
  await dancer.call(profileRoutes.studioSessions, { params: { id: studioId }, query: {} });
  await dancer.call(profileRoutes.following, { query: {} });
  await dancer.call(progressRoutes.summary);
  await dancer.call(progressRoutes.timeline, { query: {} });

  const { items } = await dancer.call(notificationRoutes.list, { query: {} });
  await dancer.call(notificationRoutes.unread);
  await dancer.call(notificationRoutes.markRead, { params: { id: String(items[0]?.id) } });
  await dancer.call(notificationRoutes.markAllRead);
  await dancer.call(accountRoutes.exportData);
  await dancer.call(accountRoutes.previewDeletion);
}
