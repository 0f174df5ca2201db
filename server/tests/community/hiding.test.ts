import { randomUUID } from 'node:crypto';
import { communityRoutes } from '@eightcount/contract/routes/community';
import { notificationRoutes } from '@eightcount/contract/routes/notifications';
import { videoRoutes } from '@eightcount/contract/routes/videos';
import { aComment, block, commentsSeenBy, report } from '@eightcount/dev/tests/builders/community';
import { notificationsOf, registerPhone } from '@eightcount/dev/tests/builders/notifications';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import { setServerTime } from '@eightcount/dev/tests/builders/server';
import { aCreator } from '@eightcount/dev/tests/builders/videos';
import { startOfHour } from 'date-fns';
import { beforeEach, expect, test } from 'vitest';
import { server } from '../support/server';
import { aListedVideo, videoAs } from '../videos/listed';

let creator, dancer, other, video;

beforeEach(async () => {
  [creator, dancer, other] = await Promise.all([aCreator(), aPerson(), aPerson({ displayName: 'Otto Other' })]);
  video = await aListedVideo(creator);
});

const feedOf = async (person) => (await person.call(videoRoutes.feed, { query: {} })).items.map(({ id }) => id);
const blockedBy = async (person) => (await person.call(communityRoutes.blocks, { query: {} })).items;
const unblock = (person, { id }) => person.call(communityRoutes.unblock, { params: { id } });

test("a reported video leaves the reporter's feed, and nobody else's", async () => {
  await report(dancer, 'video', video, { reason: 'not_dance' });

  expect(await feedOf(dancer)).toEqual([]);
  expect(await feedOf(other)).toEqual([video.id]);
});

test('a reported comment is hidden from the reporter alone', async () => {
  await report(dancer, 'comment', await aComment(other, video));

  expect(await commentsSeenBy(dancer, video)).toHaveLength(0);
  expect(await commentsSeenBy(creator, video)).toHaveLength(1);
});

test('someone whose profile was reported is neither seen nor heard of', async () => {
  await report(creator, 'profile', other);

  await aComment(other, video);

  expect(await commentsSeenBy(creator, video)).toEqual([]);
  expect(await notificationsOf(creator)).toEqual([]);
});

test('a report that names the wrong kind of content is refused', async () => {
  await expect(report(dancer, 'comment', video)).rejects.toMatchObject({ code: 'not_found' });
});

test('only a video can be reported as not dance', async () => {
  await expect(report(dancer, 'profile', other, { reason: 'not_dance' })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('nobody can report their own video', async () => {
  await expect(report(creator, 'video', video)).rejects.toMatchObject({ code: 'own_content' });
});

test('nobody can block themselves', async () => {
  await expect(block(creator, { id: creator.id.toUpperCase() })).rejects.toMatchObject({ code: 'own_content' });
});

test('the 31st report in an hour is refused', async () => {
  await setServerTime(startOfHour(new Date()));
  await Promise.all(Array.from({ length: 30 }, () => report(dancer, 'video', video)));

  await expect(report(dancer, 'profile', other)).rejects.toMatchObject({ code: 'too_many_requests' });
});

test('a block hides two people from each other', async () => {
  await aComment(dancer, video, { text: 'From Dana' });
  await aComment(other, video, { text: 'From Otto' });

  await block(dancer, other);

  expect(await commentsSeenBy(dancer, video)).toMatchObject([{ text: 'From Dana' }]);
  expect(await commentsSeenBy(other, video)).toMatchObject([{ text: 'From Otto' }]);
});

test("a blocked person's replies aren't counted", async () => {
  await aComment(other, video, { replyToId: (await aComment(dancer, video)).id });

  await block(dancer, other);

  expect(await commentsSeenBy(dancer, video)).toMatchObject([{ replyCount: 0 }]);
});

test("a video's count leaves out a blocked person's comment, and the replies under it", async () => {
  await aComment(creator, video, { replyToId: (await aComment(other, video)).id });
  await aComment(creator, video, { replyToId: (await aComment(dancer, video)).id });
  const countFor = async (viewer) => (await videoAs(viewer, video)).commentCount;

  await block(dancer, other);

  expect([await countFor(dancer), await countFor(creator)]).toEqual([2, 4]);
});

test('news of a comment leaves the list and the badge when its author is blocked', async () => {
  await aComment(other, video);

  await block(creator, other);

  expect(await notificationsOf(creator)).toEqual([]);
  expect(await creator.call(notificationRoutes.unread)).toEqual({ count: 0 });
});

test('nothing is pushed of a comment by someone whom its reader reported', async () => {
  await registerPhone(creator);
  await report(creator, 'profile', other);

  await aComment(other, video);
  await aComment(dancer, video);
  await server.runJobs();

  expect(server.push.sent).toMatchObject([{ body: 'Dana Dancer commented on your video.' }]);
});

test("a blocked person can't comment on the blocker's video", async () => {
  await block(creator, other);

  await expect(aComment(other, video)).rejects.toMatchObject({ code: 'not_found' });
});

test("a blocked person can't reply to the blocker", async () => {
  const { id } = await aComment(dancer, video);
  await block(dancer, other);

  await expect(aComment(other, video, { replyToId: id })).rejects.toMatchObject({ code: 'comment_gone' });
});

test('a block is listed once, and only to the one who made it', async () => {
  await Promise.all([block(dancer, other), block(dancer, other)]);

  expect(await blockedBy(dancer)).toMatchObject([{ displayName: 'Otto Other' }]);
  expect(await blockedBy(other)).toEqual([]);
});

test('unblocking brings the videos back', async () => {
  await block(dancer, creator);

  await unblock(dancer, creator);

  expect(await feedOf(dancer)).toEqual([video.id]);
});

test("the blocked person can't lift the block", async () => {
  await block(creator, dancer);

  await unblock(dancer, creator);

  expect(await feedOf(dancer)).toEqual([]);
});

test('only a person can be blocked', async () => {
  await expect(block(dancer, video)).rejects.toMatchObject({ code: 'not_found' });
  await expect(block(dancer, { id: randomUUID() })).rejects.toMatchObject({ code: 'not_found' });
});
