import { expect, test } from 'vitest';
import { cancellationTerms, freeCancellationDeadline, fullReturnOf } from './cancellation';

const startsAt = new Date('2027-03-23T18:00Z');
const deadline = freeCancellationDeadline({ cancelWindowHours: 12 }, startsAt);

test.each([
  ['confirmed', '06:00:00', 'free'],
  ['confirmed', '06:00:01', 'late'],
  ['confirmed', '17:59:59', 'late'],
  ['confirmed', '18:00:00', 'session_started'],
  ['attended', '17:30:00', 'ticket_used'],
  ['waitlisted', '17:30:00', 'free'],
  ['pending_payment', '18:05:00', 'free'],
] as const)('with 12 hours’ notice for 18:00, cancelling a %s booking at %s is %s', (status, time, terms) => {
  expect(cancellationTerms({ status, deadline, startsAt }, new Date(`2027-03-23T${time}Z`))).toBe(terms);
});

test('a waived window moves the deadline to the start', () => {
  expect(freeCancellationDeadline({ cancelWindowHours: 12, cancelsFreeUntilStart: true }, startsAt)).toEqual(startsAt);
});

test.each([
  ['a card ticket', { status: 'confirmed', payMethod: 'card', tookCredit: false }, 'refund'],
  ['a credit ticket', { status: 'confirmed', payMethod: 'credit', tookCredit: true }, 'credit'],
  ['a ticket on an unlimited pass', { status: 'confirmed', payMethod: 'credit', tookCredit: false }, 'nothing'],
  ['an unpaid hold', { status: 'pending_payment', payMethod: 'card', tookCredit: false }, 'nothing'],
] as const)('the full return of %s', (_, booking, returned) => {
  expect(fullReturnOf(booking)).toBe(returned);
});
