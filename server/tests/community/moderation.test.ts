import { communityRoutes } from '@eightcount/contract/routes/community';
import { discoverRoutes } from '@eightcount/contract/routes/discover';
import { profileRoutes } from '@eightcount/contract/routes/profiles';
import { studioRoutes } from '@eightcount/contract/routes/studios';
import { userRoutes } from '@eightcount/contract/routes/users';
import { videoRoutes } from '@eightcount/contract/routes/videos';
import { aComment, aModerator, block, commentsSeenBy, report } from '@eightcount/dev/tests/builders/community';
import { notificationsOf } from '@eightcount/dev/tests/builders/notifications';
import { aPerson, somePeople } from '@eightcount/dev/tests/builders/people';
import { follow } from '@eightcount/dev/tests/builders/profiles';
import { aStudio } from '@eightcount/dev/tests/builders/studios';
import { breakdownsSeenBy, publishBreakdown } from '@eightcount/dev/tests/builders/training';
import { aCreator, anUpload, aReadyVideo } from '@eightcount/dev/tests/builders/videos';
import { beforeEach, expect, test } from 'vitest';
import { aPhotoForm } from '../users/photo';

let creator, dancer, moderator;

beforeEach(async () => {
  [creator, dancer, moderator] = await Promise.all([aCreator(), aPerson(), aModerator()]);
});

const queue = async () => (await moderator.call(communityRoutes.reviewQueue, { query: {} })).items;
const dismiss = ({ id }) => moderator.call(communityRoutes.dismiss, { params: { id } });

function uphold({ id }, verdict = {}) {
  const body = { reason: 'spam', removesContent: true, stopsPosting: false, ...verdict };
  return moderator.call(communityRoutes.uphold, { params: { id }, body });
}

async function stop(person) {
  await report(dancer, 'profile', person);
  await uphold(person, { reason: 'harassment', removesContent: false, stopsPosting: true });
}

test('only a moderator sees the queue', async () => {
  await expect(dancer.call(communityRoutes.reviewQueue, { query: {} })).rejects.toMatchObject({ code: 'forbidden' });
});

test('reports on one video make one case, which shows the video and names no reporter', async () => {
  const video = await aReadyVideo(creator, { caption: 'My cat' });
  await report(dancer, 'video', video, { note: 'An advert for cat food' });
  for (const person of await somePeople(2)) await report(person, 'video', video, { reason: 'not_dance' });

  const cases = await queue();

  expect(cases).toMatchObject([
    {
      id: video.id,
      content: { text: 'My cat', playbackUrl: video.playbackUrl, author: { id: creator.id } },
      reasons: [
        { reason: 'not_dance', count: 2 },
        { reason: 'spam', count: 1 },
      ],
      notes: ['An advert for cat food'],
    },
  ]);
  expect(JSON.stringify(cases)).not.toContain(dancer.id);
});

test('the queue pages from the case that has waited longest', async () => {
  await report(dancer, 'profile', creator);
  await report(creator, 'profile', dancer);
  await report(moderator, 'profile', creator);

  const first = await moderator.call(communityRoutes.reviewQueue, { query: { limit: 1 } });
  const rest = await moderator.call(communityRoutes.reviewQueue, { query: { cursor: first.nextCursor } });

  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual([creator.id, dancer.id]);
});

test('blocking the moderator hides nothing from the queue', async () => {
  await block(creator, moderator);
  await report(dancer, 'profile', creator);

  expect(await queue()).toMatchObject([{ content: { name: 'Tara Teacher' } }]);
});

test('a dismissed comment stays up, and stays hidden from its reporter', async () => {
  const video = await aReadyVideo(creator);
  const comment = await aComment(creator, video);
  await report(dancer, 'comment', comment);

  await dismiss(comment);

  expect(await commentsSeenBy(moderator, video)).toHaveLength(1);
  expect(await commentsSeenBy(dancer, video)).toHaveLength(0);
});

test('a dismissed case returns only with a new reporter', async () => {
  await report(dancer, 'profile', creator);
  await dismiss(creator);

  await report(dancer, 'profile', creator);
  await report(await aPerson(), 'profile', creator, { reason: 'impersonation' });

  expect(await queue()).toMatchObject([{ reasons: [{ reason: 'impersonation', count: 1 }] }]);
});

test('a removed video is gone, and its creator is told why', async () => {
  const video = await aReadyVideo(creator);
  await report(dancer, 'video', video);

  await uphold(video, { reason: 'not_dance' });

  expect((await moderator.call(videoRoutes.feed, { query: {} })).items).toEqual([]);
  expect(await notificationsOf(creator, 'content_removed')).toMatchObject([
    { body: expect.stringContaining("it isn't dance") },
  ]);
});

test('a removed comment is gone for everyone', async () => {
  const video = await aReadyVideo(creator);
  const comment = await aComment(dancer, video);
  await report(creator, 'comment', comment);

  await uphold(comment);

  expect(await commentsSeenBy(dancer, video)).toEqual([]);
});

test('a removed profile loses its bio and keeps its name', async () => {
  const spammer = await aPerson({ displayName: 'Sam', bio: 'Buy followers here' });
  await report(dancer, 'profile', spammer);

  await uphold(spammer);

  expect(await spammer.call(userRoutes.me)).toMatchObject({ displayName: 'Sam', bio: '' });
});

test("a studio's owner answers for its profile", async () => {
  const studio = await aStudio({ bio: 'Buy followers here' });
  await report(dancer, 'profile', studio);

  await uphold(studio);

  expect(await studio.owner.call(studioRoutes.get, { params: { id: studio.id } })).toMatchObject({ bio: '' });
  expect(await notificationsOf(studio.owner, 'content_removed')).toHaveLength(1);
});

test.each([
  ['teacher', () => aCreator('Rude Word'), /^User [0-9A-F]{4}$/],
  ['studio', () => aStudio({ name: 'Rude Word' }), /^Studio [0-9A-F]{4}$/],
])("a %s's removed name gives way to a neutral one, in search too", async (_, arrange, neutralName) => {
  const profile = await arrange();
  await follow(moderator, profile);
  await report(dancer, 'profile', profile);

  await uphold(profile, { removesContent: false, removesName: true });

  expect((await moderator.call(profileRoutes.following, { query: {} })).items[0].name).toMatch(neutralName);
  expect((await moderator.call(discoverRoutes.search, { query: { q: 'rude' } })).items).toEqual([]);
});

test('whoever loses their name is told why', async () => {
  await report(creator, 'profile', dancer);

  await uphold(dancer, { reason: 'impersonation', removesContent: false, removesName: true });

  expect(await notificationsOf(dancer)).toMatchObject([
    { title: 'A name of yours was removed', body: expect.stringContaining('posing as someone else') },
  ]);
});

test('two decisions at once tell the author once', async () => {
  await report(dancer, 'profile', creator);

  const outcomes = await Promise.allSettled([uphold(creator), uphold(creator)]);

  expect(outcomes.filter((each) => each.reason?.code === 'already_reviewed')).toHaveLength(1);
  expect(await notificationsOf(creator)).toHaveLength(1);
});

test('a case whose comment its author has removed shows no content', async () => {
  const comment = await aComment(dancer, await aReadyVideo(creator));
  await report(creator, 'comment', comment);

  await dancer.call(communityRoutes.removeComment, { params: { id: comment.id } });

  expect(await queue()).toMatchObject([{ kind: 'comment', content: null }]);
});

test('a stopped account is told why', async () => {
  await stop(creator);

  expect(await notificationsOf(creator)).toMatchObject([
    { kind: 'posting_stopped', payload: { reason: 'harassment' } },
  ]);
});

test("a stopped account can't comment, upload or publish a breakdown", async () => {
  const video = await aReadyVideo(creator);

  await stop(creator);

  const outcomes = await Promise.allSettled([
    aComment(creator, video),
    anUpload(creator),
    publishBreakdown(creator, video),
  ]);
  expect(outcomes.map((each) => each.reason?.code)).toEqual(Array(3).fill('posting_stopped'));
});

test("a stopped account can't put up a new name, bio or picture, for a studio either", async () => {
  const params = { id: (await aStudio({ owner: creator })).id };
  const photo = await aPhotoForm();

  await stop(creator);

  const outcomes = await Promise.allSettled([
    creator.call(userRoutes.update, { body: { displayName: 'Rude Word' } }),
    creator.call(studioRoutes.update, { params, body: { bio: 'Buy followers here' } }),
    creator.send(userRoutes.setPicture, {}, photo),
    creator.send(studioRoutes.setPicture, { params }, photo),
    aStudio({ owner: creator }),
  ]);
  expect(outcomes.map((each) => each.reason?.code)).toEqual(Array(5).fill('posting_stopped'));
});

test("a stopped account's breakdowns become private", async () => {
  const video = await aReadyVideo(creator);
  await publishBreakdown(creator, video);

  await stop(creator);

  expect((await breakdownsSeenBy(moderator, video)).teacher).toBeNull();
});

test('a stopped account can be allowed to post again', async () => {
  await stop(creator);
  const [{ id }] = (await moderator.call(communityRoutes.stoppedAccounts, { query: {} })).items;

  await moderator.call(communityRoutes.allowPosting, { params: { id } });

  expect(await anUpload(creator)).toMatchObject({ status: 'processing' });
});
