import { newSection } from '@eightcount/contract/schemas/training';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitLoop, moveMarker, placeMarker } from './loop';

const LOOP = { startSec: 10, endSec: 14 };

test('A stops 1 s before B', () => {
  expect(moveMarker(LOOP, 'startSec', 13.8, 60)).toEqual({ startSec: 13, endSec: 14 });
});

test('B stops 1 s after A', () => {
  expect(moveMarker(LOOP, 'endSec', 2, 60)).toEqual({ startSec: 10, endSec: 11 });
});

test('markers stay within the video', () => {
  expect(moveMarker(LOOP, 'startSec', -5, 60).startSec).toBe(0);
  expect(moveMarker(LOOP, 'endSec', 99, 60).endSec).toBe(60);
});

test('a nudge of a tenth lands on the tenth', () => {
  expect(moveMarker(LOOP, 'startSec', 0.1 + 0.2, 60).startSec).toBe(0.3);
});

test('setting A past B opens the loop to the end', () => {
  expect(placeMarker(LOOP, 'startSec', 20, 60)).toEqual({ startSec: 20, endSec: 60 });
});

test('setting B before A opens the loop to the start', () => {
  expect(placeMarker(LOOP, 'endSec', 6, 60)).toEqual({ startSec: 0, endSec: 6 });
});

test('setting B just after A keeps A and gives the shortest loop', () => {
  expect(placeMarker(LOOP, 'endSec', 10.3, 60)).toEqual({ startSec: 10, endSec: 11 });
});

test('setting A on the last frame loops the last second', () => {
  expect(placeMarker(LOOP, 'startSec', 60, 60)).toEqual({ startSec: 59, endSec: 60 });
});

test('a video shorter than a second loops whole', () => {
  expect(fitLoop({ startSec: 0.4, endSec: 0.6 }, 0.8)).toEqual({ startSec: 0, endSec: 0.8 });
});

test('whatever is done to the markers, the server takes the loop as a section', () => {
  const edit = fc.tuple(
    fc.constantFrom(moveMarker, placeMarker),
    fc.constantFrom('startSec', 'endSec'),
    fc.double({ min: -10, max: 200, noNaN: true }),
  );
  const holds = fc.property(fc.double({ min: 1, max: 180, noNaN: true }), fc.array(edit), (durationSec, edits) => {
    let loop = { startSec: 0, endSec: durationSec };
    for (const [change, marker, second] of edits) loop = change(loop, marker, second, durationSec);

    expect(newSection.safeParse({ label: 'Chorus', ...loop }).success).toBe(true);
    expect(loop.endSec).toBeLessThanOrEqual(durationSec);
  });

  fc.assert(holds, { seed: 8, numRuns: 1000 });
});
