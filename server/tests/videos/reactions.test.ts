import { randomUUID } from 'node:crypto';
import { videoRoutes } from '@eightcount/contract/routes/videos';
import { deleteAccount } from '@eightcount/dev/tests/builders/account';
import { aPerson, somePeople } from '@eightcount/dev/tests/builders/people';
import { aCreator } from '@eightcount/dev/tests/builders/videos';
import { expect, test } from 'vitest';
import { aListedVideo, captionsIn, videoAs } from './listed';

const react = (person, name, { id }) => person.call(videoRoutes[name], { params: { id } });

test('five people who each like twice at once make five likes', async () => {
  const video = await aListedVideo(await aCreator());
  const dancers = await somePeople(5);

  await Promise.all([...dancers, ...dancers].map((dancer) => react(dancer, 'like', video)));

  expect(await videoAs(dancers[0], video)).toMatchObject({ likeCount: 5, isLiked: true });
});

test('taking a like back twice takes only that like', async () => {
  const video = await aListedVideo(await aCreator());
  const [ana, ben] = await somePeople(2);
  await Promise.all([react(ana, 'like', video), react(ben, 'like', video)]);

  await Promise.all([react(ana, 'unlike', video), react(ana, 'unlike', video)]);

  expect(await videoAs(ana, video)).toMatchObject({ likeCount: 1, isLiked: false });
});

test('the saved list has the last saved first', async () => {
  const [teacher, dancer] = [await aCreator(), await aPerson()];
  const older = await aListedVideo(teacher, { caption: 'older' });
  const newer = await aListedVideo(teacher, { caption: 'newer' });

  await react(dancer, 'save', newer);
  await react(dancer, 'save', older);

  expect(await captionsIn(videoRoutes.saved, dancer)).toEqual(['older', 'newer']);
});

test('an unsaved video leaves the list', async () => {
  const [video, dancer] = [await aListedVideo(await aCreator()), await aPerson()];
  await react(dancer, 'save', video);

  await react(dancer, 'unsave', video);

  expect(await captionsIn(videoRoutes.saved, dancer)).toEqual([]);
});

test.each(['like', 'save'])('nobody can %s a video that does not exist', async (name) => {
  await expect(react(await aPerson(), name, { id: randomUUID() })).rejects.toMatchObject({ code: 'not_found' });
});

test("a deleted account's like is no longer counted", async () => {
  const video = await aListedVideo(await aCreator());
  const [ana, ben] = await somePeople(2);
  await Promise.all([react(ana, 'like', video), react(ben, 'like', video)]);

  await deleteAccount(ana);

  expect(await videoAs(ben, video)).toMatchObject({ likeCount: 1 });
});
