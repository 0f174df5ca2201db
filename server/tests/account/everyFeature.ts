import { authRoutes } from '@eightcount/contract/routes/auth';
import { clientRoutes } from '@eightcount/contract/routes/clients';
import { communityRoutes } from '@eightcount/contract/routes/community';
import { doorRoutes } from '@eightcount/contract/routes/door';
import { notificationRoutes } from '@eightcount/contract/routes/notifications';
import { profileRoutes } from '@eightcount/contract/routes/profiles';
import { studioRoutes } from '@eightcount/contract/routes/studios';
import { userRoutes } from '@eightcount/contract/routes/users';
import { videoRoutes } from '@eightcount/contract/routes/videos';
import { bookByCard, bookWithCredit } from '@eightcount/dev/tests/builders/bookings';
import { acceptGrant, grantToAddress, grantToClient } from '@eightcount/dev/tests/builders/clients';
import { aComment, block, report } from '@eightcount/dev/tests/builders/community';
import { checkIn } from '@eightcount/dev/tests/builders/door';
import { aClientList, importFile } from '@eightcount/dev/tests/builders/imports';
import { registerPhone } from '@eightcount/dev/tests/builders/notifications';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import { aPlan, buyPlan } from '@eightcount/dev/tests/builders/plans';
import { aNote, practise } from '@eightcount/dev/tests/builders/progress';
import {
  aSession,
  aStudio,
  aTeacherAt,
  aWeeklyClass,
  cancelSession,
  editSession,
  invite,
} from '@eightcount/dev/tests/builders/studios';
import { aSection, publishBreakdown, setCounts } from '@eightcount/dev/tests/builders/training';
import { anUpload, aReadyVideo } from '@eightcount/dev/tests/builders/videos';
import { aPhotoForm } from '../users/photo';

/** Stands in Xenia's address, in her name, and in every text by or about her. */
export const MARK = /xenia/i;

async function setUpPhone(xenia) {
  await xenia.call(authRoutes.requestCode, { body: { email: xenia.email } });
  await xenia.send(userRoutes.setPicture, {}, await aPhotoForm());
  await xenia.call(notificationRoutes.setTopic, { params: { topic: 'videos' }, body: { isMuted: true } });
  await registerPhone(xenia, 'phone-of-xenia');
}

async function takeClasses(xenia, studio) {
  const membership = await buyPlan(xenia, await aPlan(studio, { kind: 'membership' }));
  await bookWithCredit(xenia, await aSession(studio));
  await checkIn(studio.owner, await bookByCard(xenia, await aSession(studio, { startsInHours: 0.5 })));
  await acceptGrant(
    xenia,
    await grantToAddress(studio, xenia.email, { clientName: 'Xenia', reason: 'Xenia paid cash' }),
  );
  await importFile(studio, 'clients', aClientList(`Xenia Imported,${xenia.email},2,2041-01-31`));
  await studio.owner.call(clientRoutes.adjustCredits, {
    params: { id: studio.id, passId: membership.id },
    body: { delta: 1, reason: 'Xenia was ill' },
  });
}

async function learnFrom(xenia, { id: studioId, owner: creator }) {
  const video = await aReadyVideo(creator);
  await xenia.call(profileRoutes.follow, { params: { id: studioId } });
  await xenia.call(videoRoutes.like, { params: { id: video.id } });
  await xenia.call(videoRoutes.save, { params: { id: video.id } });
  await aSection(xenia, video, { label: 'Section by Xenia' });
  await setCounts(xenia, video);
  await practise(xenia, video);
  await aNote(xenia, { note: 'Note by Xenia' });
  const comment = await aComment(xenia, video, { text: 'Comment by Xenia' });
  await aComment(creator, video, { text: 'Thanks, Xenia', replyToId: comment.id });
  await report(creator, 'comment', comment, { note: 'Xenia is rude' });
  const regretted = await aComment(xenia, video, { text: 'Insult by Xenia' });
  await report(creator, 'comment', regretted, { note: 'Xenia again' });
  await xenia.call(communityRoutes.removeComment, { params: { id: regretted.id } });
  await report(xenia, 'video', video, { note: 'Report by Xenia' });
}

async function teach(xenia, studio, fan) {
  await aTeacherAt(studio, { person: xenia });
  await invite(await aStudio(), xenia.email);
  await aWeeklyClass(studio, { teacherId: xenia.id, startsInHours: 100 });
  const video = await aReadyVideo(xenia, { caption: 'Caption by Xenia', fileName: 'xenia.mp4' });
  await publishBreakdown(xenia, video);
  await fan.call(profileRoutes.follow, { params: { id: xenia.id } });
  await aComment(fan, video, { text: 'Lovely, Xenia' });
}

async function runStudio(xenia, client) {
  const studio = await aStudio({ owner: xenia, name: 'Studio Süd', bio: 'Run by Xenia', address: "Xenia's flat" });
  await xenia.send(studioRoutes.setPicture, { params: { id: studio.id } }, await aPhotoForm());
  const session = await aSession(studio, { startsInHours: 0.5 });
  await checkIn(xenia, await bookByCard(client, session));
  await grantToClient(studio, client, { reason: 'Gift from Xenia' });
  await xenia.call(doorRoutes.message, { params: { id: session.id }, body: { text: 'Message by Xenia' } });
  await editSession(studio, session, { teacherId: xenia.id, note: 'Xenia steps in' });
  await cancelSession(studio, session, { note: 'Xenia is sorry' });
}

/** Xenia dances, teaches and owns a studio. When you add a feature that stores something of a person, let her use it. */
export async function someoneWhoUsedEveryFeature() {
  const xenia = await aPerson({
    email: 'xenia@example.com',
    displayName: 'Xenia Quist',
    bio: 'Bio of Xenia',
    city: 'Xenia, Ohio',
  });
  const [studio, other] = [await aStudio(), await aPerson({ email: 'other@example.com' })];

  await setUpPhone(xenia);
  await takeClasses(xenia, studio);
  await learnFrom(xenia, studio);
  await teach(xenia, studio, other);
  await runStudio(xenia, other);
  await report(other, 'profile', xenia, { note: 'Xenia posts spam' });
  await block(xenia, other);
  await block(studio.owner, xenia);
  await anUpload(xenia, { caption: 'Still processing, by Xenia' });
  return xenia;
}
