import { randomUUID } from 'node:crypto';
import { communityRoutes } from '@eightcount/contract/routes/community';
import { aComment, commentsSeenBy } from '@eightcount/dev/tests/builders/community';
import { notificationsOf } from '@eightcount/dev/tests/builders/notifications';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import { setServerTime } from '@eightcount/dev/tests/builders/server';
import { aCreator } from '@eightcount/dev/tests/builders/videos';
import { startOfMinute } from 'date-fns';
import { beforeEach, expect, test } from 'vitest';
import { aListedVideo, videoAs } from '../videos/listed';

let creator, dancer, video;

beforeEach(async () => {
  [creator, dancer] = await Promise.all([aCreator(), aPerson()]);
  video = await aListedVideo(creator);
});

const remove = (person, { id }) => person.call(communityRoutes.removeComment, { params: { id } });
const repliesTo = async ({ id }) => (await dancer.call(communityRoutes.replies, { params: { id }, query: {} })).items;
const commentCount = async () => (await videoAs(dancer, video)).commentCount;
const kindsToldTo = async (person) => (await notificationsOf(person)).map(({ kind }) => kind);

test('a comment shows its moment, and no more of its author than name and picture', async () => {
  await aComment(dancer, video, { text: ' <b>Left</b> foot? ', atSec: 1.5 });

  const [comment] = await commentsSeenBy(creator, video);
  expect(comment).toMatchObject({ text: '<b>Left</b> foot?', atSec: 1.5, isByCreator: false });
  expect(comment.author).toEqual({ id: dancer.id, displayName: 'Dana Dancer', avatarUrl: null });
});

test("the creator's reply is marked, and so is the comment that it answers", async () => {
  const question = await aComment(dancer, video);

  await aComment(creator, video, { text: 'The left.', replyToId: question.id });

  expect(await repliesTo(question)).toMatchObject([{ text: 'The left.', isByCreator: true }]);
  expect(await commentsSeenBy(dancer, video)).toMatchObject([{ replyCount: 1, hasCreatorReply: true }]);
});

test('a reply to a reply joins the same thread', async () => {
  const question = await aComment(dancer, video);
  const answer = await aComment(creator, video, { text: 'The left.', replyToId: question.id });

  await aComment(dancer, video, { text: 'Thanks!', replyToId: answer.id });

  expect(await repliesTo(question)).toMatchObject([{ text: 'The left.' }, { text: 'Thanks!' }]);
});

test('the creator hears of a comment, and its author of the reply, but nobody of their own', async () => {
  const question = await aComment(dancer, video);
  await aComment(creator, video, { replyToId: question.id });

  expect(await kindsToldTo(creator)).toEqual(['video_comment']);
  expect(await kindsToldTo(dancer)).toEqual(['comment_reply']);
});

test('a creator who is answered hears of it once', async () => {
  await aComment(dancer, video, { replyToId: (await aComment(creator, video)).id });

  expect(await kindsToldTo(creator)).toEqual(['comment_reply']);
});

test('a retry after a lost reply posts and announces once', async () => {
  const id = randomUUID();

  await Promise.all([aComment(dancer, video, { id }), aComment(dancer, video, { id })]);

  expect(await commentCount()).toBe(1);
  expect(await kindsToldTo(creator)).toHaveLength(1);
});

test("the id of another's comment is refused", async () => {
  const { id } = await aComment(creator, video);

  await expect(aComment(dancer, video, { id })).rejects.toMatchObject({ code: 'invalid_input' });
});

test('pages hold each comment once, though a new one arrives between them', async () => {
  const posted = await Promise.all([1, 2, 3].map(() => aComment(dancer, video)));
  const page = (cursor?) =>
    dancer.call(communityRoutes.comments, { params: { id: video.id }, query: { limit: 2, cursor } });

  const first = await page();
  await aComment(creator, video);
  const second = await page(first.nextCursor);

  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(posted.map(({ id }) => id).sort());
});

test.each([
  ['holds NUL', { text: 'a\0b' }, 'invalid_input'],
  ['is pinned past the end', { atSec: 3 }, 'outside_video'],
  ['answers one that is gone', { replyToId: randomUUID() }, 'comment_gone'],
])('a comment that %s is refused', async (_, fields, code) => {
  await expect(aComment(dancer, video, fields)).rejects.toMatchObject({ code });
});

test('a reply to a comment on another video is refused', async () => {
  const elsewhere = await aComment(dancer, await aListedVideo(creator));

  await expect(aComment(dancer, video, { replyToId: elsewhere.id })).rejects.toMatchObject({ code: 'comment_gone' });
});

test('the eleventh comment in a minute is refused', async () => {
  await setServerTime(startOfMinute(new Date()));
  await Promise.all(Array.from({ length: 10 }, () => aComment(dancer, video)));

  await expect(aComment(dancer, video)).rejects.toMatchObject({ code: 'too_many_requests' });
});

test('an author removes their comment, and its replies go with it', async () => {
  const question = await aComment(dancer, video);
  await aComment(creator, video, { replyToId: question.id });

  await remove(dancer, question);

  expect(await commentCount()).toBe(0);
});

test('news of a comment goes with the comment', async () => {
  await remove(dancer, await aComment(dancer, video));

  expect(await kindsToldTo(creator)).toEqual([]);
});

test("the creator can remove anyone's comment", async () => {
  await remove(creator, await aComment(dancer, video));

  expect(await commentsSeenBy(dancer, video)).toEqual([]);
});

test("a dancer can't remove another's comment", async () => {
  await expect(remove(dancer, await aComment(creator, video))).rejects.toMatchObject({ code: 'forbidden' });
});

test('replies that race the removal of their comment leave nothing behind', async () => {
  const question = await aComment(dancer, video);
  const replies = [1, 2, 3].map(() => aComment(creator, video, { replyToId: question.id }));

  const outcomes = await Promise.allSettled([...replies, remove(dancer, question)]);

  expect(outcomes.filter(({ reason }) => reason && reason.code !== 'comment_gone')).toEqual([]);
  expect(await commentCount()).toBe(0);
});
