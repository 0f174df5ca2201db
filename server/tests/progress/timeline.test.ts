import { progressRoutes } from '@eightcount/contract/routes/progress';
import { videoRoutes } from '@eightcount/contract/routes/videos';
import { report } from '@eightcount/dev/tests/builders/community';
import { aTicketAtTheDoor, checkIn, goToMinute } from '@eightcount/dev/tests/builders/door';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import { aNote, practise, timelineOf } from '@eightcount/dev/tests/builders/progress';
import { aStudio } from '@eightcount/dev/tests/builders/studios';
import { aCreator, aReadyVideo } from '@eightcount/dev/tests/builders/videos';
import { expect, test } from 'vitest';
import { server } from '../support/server';

const edit = (dancer, { id }) =>
  dancer.call(progressRoutes.editNote, { params: { id }, body: { note: 'Clean now', rating: 5 } });
const remove = (dancer, { id }) => dancer.call(progressRoutes.deleteNote, { params: { id } });

test('an attended class shows the video that was posted for it afterwards, and no other', async () => {
  const { owner, session, dancer, ticket } = await aTicketAtTheDoor(await aStudio());
  await checkIn(owner, ticket);
  await goToMinute(180, session);

  const recap = await aReadyVideo(owner, { sessionId: session.id });
  const other = await aReadyVideo(owner);
  await practise(dancer, other);

  expect(await timelineOf(dancer)).toMatchObject([
    { type: 'practice', videos: [{ id: other.id }] },
    { type: 'class', session: { title: session.title, studioName: 'Studio Nord' }, videos: [{ id: recap.id }] },
  ]);
});

test('practice of a video that was removed meanwhile counts, without the video', async () => {
  const [dancer, creator] = [await aPerson(), await aCreator()];
  const video = await aReadyVideo(creator);
  await creator.call(videoRoutes.remove, { params: { id: video.id } });

  await practise(dancer, video, { seconds: 300 });

  expect(await timelineOf(dancer)).toMatchObject([{ minutes: 5, videos: [] }]);
});

test('a video that the dancer reported leaves their timeline', async () => {
  const [dancer, video] = [await aPerson(), await aReadyVideo(await aCreator())];
  await practise(dancer, video);

  await report(dancer, 'video', video);

  expect(await timelineOf(dancer)).toMatchObject([{ type: 'practice', videos: [] }]);
});

test('entries of one moment come once each across pages', async () => {
  server.clock.set('2027-03-24T12:00Z');
  const dancer = await aPerson();
  const notes = [await aNote(dancer), await aNote(dancer), await aNote(dancer)];

  const first = await dancer.call(progressRoutes.timeline, { query: { limit: 2 } });
  const second = await dancer.call(progressRoutes.timeline, { query: { limit: 2, cursor: first.nextCursor } });

  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(notes.map(({ id }) => id).sort());
});

test('an edited note keeps its place in time', async () => {
  const dancer = await aPerson();
  const note = await aNote(dancer);
  server.clock.advance({ weeks: 2 });

  await edit(dancer, note);

  expect(await timelineOf(dancer)).toMatchObject([{ note: 'Clean now', rating: 5, at: note.at }]);
});

test('a deleted note is gone', async () => {
  const dancer = await aPerson();

  await remove(dancer, await aNote(dancer));

  expect(await timelineOf(dancer)).toEqual([]);
});

test.each([0, 6, 2.5])('a rating of %d is refused', async (rating) => {
  await expect(aNote(await aPerson(), { rating })).rejects.toThrow('invalid_input');
});

test("nobody sees, edits or deletes someone else's note", async () => {
  const note = await aNote(await aPerson());
  const stranger = await aPerson();

  expect(await timelineOf(stranger)).toEqual([]);
  await expect(edit(stranger, note)).rejects.toThrow('not_found');
  await expect(remove(stranger, note)).rejects.toThrow('not_found');
});

test("a class can't be edited or deleted as if it were a note", async () => {
  const { owner, dancer, ticket } = await aTicketAtTheDoor(await aStudio());
  await checkIn(owner, ticket);
  const [entry] = await timelineOf(dancer);

  await expect(edit(dancer, entry)).rejects.toThrow('not_found');
  await expect(remove(dancer, entry)).rejects.toThrow('not_found');
});
