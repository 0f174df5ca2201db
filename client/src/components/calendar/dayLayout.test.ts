import fc from 'fast-check';
import { expect, test } from 'vitest';
import { heightOf, layOutDay, layOutWeek, type GridSession } from './dayLayout';

function at(minute: number, durationMin: number, id = 'a'): GridSession {
  const startsAt = new Date(Date.UTC(2027, 2, 23, 0, minute)).toISOString();
  return { id, title: id, startsAt, utcOffsetMin: 0, durationMin, kind: 'class', status: 'scheduled', isMoved: false };
}

const SEVEN_PM = 19 * 60;

const anyDay = fc
  .array(fc.tuple(fc.integer({ min: 0, max: 1439 }), fc.integer({ min: 15, max: 480 })), { maxLength: 40 })
  .map((times) => times.map(([minute, durationMin], index) => at(minute, durationMin, String(index))));

test('sessions back to back each get the whole column', () => {
  expect(layOutDay([at(SEVEN_PM, 60), at(SEVEN_PM + 60, 60)])).toMatchObject([{ laneCount: 1 }, { laneCount: 1 }]);
});

test('two sessions that overlap stand side by side', () => {
  expect(layOutDay([at(SEVEN_PM, 60), at(SEVEN_PM + 30, 60)])).toMatchObject([
    { lane: 0, laneCount: 2 },
    { lane: 1, laneCount: 2 },
  ]);
});

test('300 sessions in five hours collapse to five counts', () => {
  const sessions = Array.from({ length: 300 }, (_, index) => at(17 * 60 + index, 90));

  expect(layOutDay(sessions).map((block) => block.sessions.length)).toEqual([60, 60, 60, 60, 60]);
});

test('every session is in exactly one block', () => {
  const property = fc.property(anyDay, (sessions) => {
    const shown = layOutDay(sessions).flatMap((block) => block.sessions.map(({ id }) => id));
    expect(shown.sort()).toEqual(sessions.map(({ id }) => id).sort());
  });
  fc.assert(property, { seed: 8 });
});

test('no block covers another', () => {
  const property = fc.property(anyDay, (sessions) => {
    const blocks = layOutDay(sessions);
    const covered = blocks.filter((a) =>
      blocks.some(
        (b) => a !== b && a.start < b.end && b.start < a.end && (a.lane === b.lane || a.laneCount !== b.laneCount),
      ),
    );
    expect(covered).toEqual([]);
  });
  fc.assert(property, { seed: 8 });
});

test('every block is a 48 pt target', () => {
  const property = fc.property(anyDay, (sessions) => {
    const sides = layOutWeek(sessions, '2027-03-22').flatMap(({ blocks, width }) =>
      blocks.flatMap(({ start, end, laneCount }) => [heightOf(end - start), width / laneCount]),
    );
    expect(Math.min(...sides)).toBeGreaterThanOrEqual(48);
  });
  fc.assert(property, { seed: 8 });
});

test('two rooms keep their sides from hour to hour', () => {
  const inRoom = (roomName: string, minute: number): GridSession => ({ ...at(minute, 60), roomName });
  const sessions = [inRoom('B', 600), inRoom('A', 615), inRoom('A', 675), inRoom('B', 690)];

  const leftSide = layOutDay(sessions).filter(({ lane }) => lane === 0);

  expect(leftSide.map((block) => block.sessions[0].roomName)).toEqual(['A', 'A']);
});
