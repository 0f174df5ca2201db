import { videoRoutes } from '@eightcount/contract/routes/videos';
import { aComment, block } from '@eightcount/dev/tests/builders/community';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import { follow } from '@eightcount/dev/tests/builders/profiles';
import { aSession, aStudio } from '@eightcount/dev/tests/builders/studios';
import { aCreator, anUpload } from '@eightcount/dev/tests/builders/videos';
import { expect, test } from 'vitest';
import { aListedVideo, captionsIn, feedOf } from './listed';

const FEEDS = [
  ['All', {}],
  ['two styles', { styleIds: 'house,popping' }],
  ['Following', { scope: 'following' }],
];

test.each(FEEDS)('%s shows ready videos only, newest first', async (_, query) => {
  const [teacher, dancer] = [await aCreator(), await aPerson()];
  await follow(dancer, teacher);
  await aListedVideo(teacher, { caption: 'older' });
  await aListedVideo(teacher, { caption: 'newer', styleIds: ['popping'] });
  await anUpload(teacher, { caption: 'processing' });

  expect(await feedOf(dancer, query)).toEqual(['newer', 'older']);
});

test.each(FEEDS)('%s gives each of 25 videos with one timestamp once, despite a new upload', async (_, query) => {
  const [teacher, dancer] = [await aCreator(), await aPerson()];
  await follow(dancer, teacher);
  const fields = { createdAt: new Date('2020-01-01'), styleIds: ['house', 'popping'] };
  const videos = await Promise.all(Array.from({ length: 25 }, () => aListedVideo(teacher, fields)));

  const seenIds = [];
  let cursor;
  do {
    const page = await dancer.call(videoRoutes.feed, { query: { ...query, limit: 10, cursor } });
    seenIds.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
    await aListedVideo(teacher);
  } while (cursor);

  expect(seenIds.sort()).toEqual(videos.map(({ id }) => id).sort());
});

test.each(FEEDS)('%s fills its page from behind the videos of a blocked creator', async (_, query) => {
  const [teacher, blocked, dancer] = [await aCreator(), await aCreator(), await aPerson()];
  await Promise.all([follow(dancer, teacher), follow(dancer, blocked)]);
  await aListedVideo(teacher, { caption: 'wanted' });
  await Promise.all([1, 2, 3].map(() => aListedVideo(blocked)));

  await block(dancer, blocked);

  expect(await feedOf(dancer, { ...query, limit: 1 })).toEqual(['wanted']);
});

test.each(['all', 'following'])('a style filter on %s leaves other styles out', async (scope) => {
  const [teacher, dancer] = [await aCreator(), await aPerson()];
  await follow(dancer, teacher);
  await aListedVideo(teacher, { caption: 'barre', styleIds: ['jazz', 'ballet'] });
  await aListedVideo(teacher, { caption: 'jack', styleIds: ['house'] });

  expect(await feedOf(dancer, { scope, styleIds: 'ballet,tap' })).toEqual(['barre']);
});

test('Following covers teachers and studios, and nobody else', async () => {
  const [teacher, studio, dancer] = [await aCreator(), await aStudio(), await aPerson()];
  await aListedVideo(teacher, { caption: 'teacher' });
  await aListedVideo(studio.owner, { caption: 'studio', studioId: studio.id });
  await aListedVideo(await aCreator(), { caption: 'stranger' });

  await Promise.all([follow(dancer, teacher), follow(dancer, studio)]);

  expect(await feedOf(dancer, { scope: 'following' })).toEqual(['studio', 'teacher']);
});

test("one request brings a video's creator, counts, class and the viewer's own marks", async () => {
  const [teacher, dancer] = [await aCreator('Tara Teacher'), await aPerson()];
  const session = await aSession(await aStudio(), { capacity: 2 });
  const params = await aListedVideo(teacher, { sessionId: session.id });
  await follow(dancer, teacher);
  await dancer.call(videoRoutes.like, { params });
  await dancer.call(videoRoutes.save, { params });
  await aComment(dancer, params);

  const { items } = await dancer.call(videoRoutes.feed, { query: {} });

  expect(items).toMatchObject([
    {
      creator: { displayName: 'Tara Teacher' },
      likeCount: 1,
      commentCount: 1,
      isFollowing: true,
      isLiked: true,
      isSaved: true,
      offer: { kind: 'linked', session: { id: session.id, priceCents: 1500, spotsLeft: 2 } },
    },
  ]);
});

test('videos are listed by creator, studio and session', async () => {
  const [teacher, studio] = [await aCreator(), await aStudio()];
  const session = await aSession(studio);
  await aListedVideo(teacher, { caption: 'solo' });
  await aListedVideo(teacher, { caption: 'in class', sessionId: session.id });
  await aListedVideo(studio.owner, { caption: 'showcase', studioId: studio.id });

  expect(await captionsIn(videoRoutes.list, teacher, { creatorId: teacher.id })).toEqual(['in class', 'solo']);
  expect(await captionsIn(videoRoutes.list, teacher, { studioId: studio.id })).toEqual(['showcase']);
  expect(await captionsIn(videoRoutes.list, teacher, { sessionId: session.id })).toEqual(['in class']);
});

test.each([{ cursor: 'broken' }, { styleIds: 'polka' }, { limit: 101 }])('the feed refuses %j', async (query) => {
  await expect(feedOf(await aPerson(), query)).rejects.toMatchObject({ code: 'invalid_input' });
});
