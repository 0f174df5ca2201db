import { expect, test } from 'vitest';
import { whyListIsClosed, whyScanningIsClosed } from './checkIn';

const at = (time: string) => new Date(`2027-03-23T${time}Z`);
const fromSevenToEight = { startsAt: at('19:00:00'), durationMin: 60 };

test.each([
  ['17:59:59', 'check_in_too_early'],
  ['18:00:00', null],
  ['20:00:00', null],
  ['20:00:01', 'check_in_too_late'],
])('for a class from 19:00 to 20:00, scanning at %s is stopped by %s', (time, obstacle) => {
  expect(whyScanningIsClosed(fromSevenToEight, 'owner', at(time))).toBe(obstacle);
});

test.each([
  ['owner', '17:59:59', 'check_in_too_early'],
  ['owner', '23:59:59', null],
  ['teacher_at_door', '20:59:59', null],
  ['teacher_at_door', '21:00:00', 'check_in_too_late'],
  ['teacher', '19:00:00', 'check_in_not_allowed'],
] as const)('for a class from 19:00 to 20:00, ticking by the %s at %s is stopped by %s', (role, time, obstacle) => {
  expect(whyListIsClosed(fromSevenToEight, role, at(time))).toBe(obstacle);
});
