import { randomUUID } from 'node:crypto';
import { trainingRoutes } from '@eightcount/contract/routes/training';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import { aSection, breakdownsSeenBy, publishBreakdown, setCounts } from '@eightcount/dev/tests/builders/training';
import { aCreator } from '@eightcount/dev/tests/builders/videos';
import { beforeEach, expect, test } from 'vitest';
import { aListedVideo } from '../videos/listed';

let creator, dancer, video;

beforeEach(async () => {
  [creator, dancer] = await Promise.all([aCreator(), aPerson()]);
  video = await aListedVideo(creator, { durationSec: 4 });
});

const labelsOf = async (person) => (await breakdownsSeenBy(person, video)).own.sections.map(({ label }) => label);

test('sections come in the order of the video', async () => {
  await aSection(dancer, video, { label: 'Ending', startSec: 3, endSec: 4 });
  await aSection(dancer, video, { label: 'Opening', startSec: 1.3, endSec: 2.3 });

  expect(await labelsOf(dancer)).toEqual(['Opening', 'Ending']);
});

test('a section belongs to one user and one video', async () => {
  await aSection(creator, video);
  await aSection(dancer, await aListedVideo(creator));

  expect(await breakdownsSeenBy(dancer, video)).toEqual({
    own: { sections: [], counts: null },
    teacher: null,
    isPublished: false,
  });
});

test('a double tap saves one section', async () => {
  await Promise.all([aSection(dancer, video), aSection(dancer, video)]);

  expect(await labelsOf(dancer)).toEqual(['Chorus']);
});

test.each([
  ['is shorter than a second', { startSec: 1, endSec: 1.9 }, 'invalid_input'],
  ['ends after the video', { endSec: 1e300 }, 'outside_video'],
  ['has a blank name', { label: '  ' }, 'invalid_input'],
])('a section that %s is refused', async (_, fields, code) => {
  await expect(aSection(dancer, video, fields)).rejects.toMatchObject({ code });
});

test('a section of a video that does not exist is refused', async () => {
  await expect(aSection(dancer, { id: randomUUID() })).rejects.toMatchObject({ code: 'not_found' });
});

test('of 52 sections at once, 50 are saved', async () => {
  const outcomes = await Promise.allSettled(
    Array.from({ length: 52 }, (_, index) => aSection(dancer, video, { label: `Part ${index}` })),
  );

  expect(outcomes.filter((each) => each.reason?.code === 'too_many_sections')).toHaveLength(2);
  expect(await labelsOf(dancer)).toHaveLength(50);
});

test("nobody can rename or delete another's section", async () => {
  const params = { id: (await aSection(creator, video)).id };

  await expect(dancer.call(trainingRoutes.renameSection, { params, body: { label: 'Mine' } })).rejects.toMatchObject({
    code: 'not_found',
  });
  await expect(dancer.call(trainingRoutes.removeSection, { params })).rejects.toMatchObject({ code: 'not_found' });
});

test('new counts replace the old', async () => {
  await setCounts(dancer, video, { bpm: 100, firstOneSec: 0 });
  await setCounts(dancer, video, { bpm: 124.5, firstOneSec: 1.25 });

  expect((await breakdownsSeenBy(dancer, video)).own.counts).toEqual({ bpm: 124.5, firstOneSec: 1.25 });
});

test("deleting one's counts leaves the teacher's", async () => {
  await Promise.all([setCounts(creator, video), setCounts(dancer, video), publishBreakdown(creator, video)]);

  await dancer.call(trainingRoutes.removeCounts, { params: { id: video.id } });

  expect(await breakdownsSeenBy(dancer, video)).toMatchObject({
    own: { counts: null },
    teacher: { counts: { bpm: 120 } },
  });
});

test("a published breakdown stands beside the dancer's own", async () => {
  await aSection(creator, video, { label: 'Footwork' });
  await aSection(dancer, video, { label: 'My weak spot' });

  await publishBreakdown(creator, video);

  expect(await breakdownsSeenBy(dancer, video)).toMatchObject({
    own: { sections: [{ label: 'My weak spot' }] },
    teacher: { sections: [{ label: 'Footwork' }] },
  });
});

test('a breakdown can be made private again', async () => {
  await publishBreakdown(creator, video);

  await creator.call(trainingRoutes.unpublish, { params: { id: video.id } });

  expect((await breakdownsSeenBy(dancer, video)).teacher).toBeNull();
});

test('only the creator can publish', async () => {
  await expect(publishBreakdown(dancer, video)).rejects.toMatchObject({ code: 'forbidden' });
});
