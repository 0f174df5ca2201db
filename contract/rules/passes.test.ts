import fc from 'fast-check';
import { expect, test } from 'vitest';
import { expiryWarningTime, outlivesPass, passObstacle, unusedCents } from './passes';

const march = (day, time = '12:00:00') => new Date(`2027-03-${String(day).padStart(2, '0')}T${time}Z`);
const pass = (fields) => ({ status: 'active', creditsLeft: 1, periodEnd: march(20), ...fields });
const paid = (fields) => ({
  amountCents: 1000,
  periodStart: march(1),
  periodEnd: march(31),
  unusedCredits: 0,
  ...fields,
});

test.each([
  [{}, null],
  [{ status: 'cancelling' }, null],
  [{ creditsLeft: null }, null],
  [{ status: 'past_due' }, 'past_due'],
  [{ status: 'ended' }, 'ended'],
  [{ creditsLeft: 0 }, 'no_credits'],
  [{ periodEnd: march(10) }, 'ends_before_session'],
])('for a session on 10 March, a pass with %o meets the obstacle %s', (fields, obstacle) => {
  expect(passObstacle(pass(fields), march(10))).toBe(obstacle);
});

test("a studio's return outlives a pass that ends in 14 days, and not one that ends a second later", () => {
  expect(outlivesPass(pass({ periodEnd: march(15) }), true, march(1))).toBe(true);
  expect(outlivesPass(pass({ periodEnd: march(15, '12:00:01') }), true, march(1))).toBe(false);
});

test('a pass of four days is warned of after two', () => {
  expect(expiryWarningTime({ periodStart: march(1), periodEnd: march(5) })).toEqual(march(3));
});

test("one of three credits for 10.00 is worth 3.34, in the dancer's favour", () => {
  expect(unusedCents(paid({ credits: 3, unusedCredits: 1 }), march(2))).toBe(334);
});

test('the unused part is always a whole amount between nothing and what was paid', () => {
  const payments = fc.record({
    amountCents: fc.nat(100_000_000),
    credits: fc.option(fc.integer({ min: 1, max: 1000 })),
    unusedCredits: fc.nat(2000),
  });
  const moments = fc.date({ min: new Date('2027-02-01'), max: new Date('2027-05-01'), noInvalidDate: true });

  fc.assert(
    fc.property(payments, moments, (payment, now) => {
      expect(unusedCents(paid(payment), now)).toSatisfy(
        (cents) => Number.isInteger(cents) && cents >= 0 && cents <= payment.amountCents,
      );
    }),
    { seed: 8 },
  );
});
