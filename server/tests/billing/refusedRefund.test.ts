import { cancelBooking, reloadBooking } from '@eightcount/dev/tests/builders/bookings';
import { notificationsOf } from '@eightcount/dev/tests/builders/notifications';
import { expect, test, vi } from 'vitest';
import { RefundRefused } from '../../src/ports/billing';
import { aFullSession, refundsPaid } from '../bookings/arrangements';
import { exportedRows } from '../reports/exportedRows';
import { server } from '../support/server';

async function aRefusedRefund() {
  server.clock.set('2027-03-20T12:00Z');
  const { studio, dancer, ticket } = await aFullSession({ localStart: '2027-03-23T19:00' });
  await cancelBooking(dancer, ticket);

  const refund = vi.spyOn(server.billing, 'refund').mockRejectedValueOnce(new RefundRefused());
  await server.runJobs();
  refund.mockRestore();
  return { studio, dancer, ticket };
}

test('a refund that the provider refuses for good is not tried again', async () => {
  await aRefusedRefund();

  expect(await refundsPaid()).toEqual([]);
});

test('a refused refund shows on its booking as failed', async () => {
  const { dancer, ticket } = await aRefusedRefund();

  expect(await reloadBooking(dancer, ticket)).toMatchObject({ refund: { status: 'failed', amountCents: 1500 } });
});

test('the dancer is told of a refused refund', async () => {
  const { dancer, ticket } = await aRefusedRefund();

  expect(await notificationsOf(dancer)).toMatchObject([{ kind: 'refund_failed', payload: { bookingId: ticket.id } }]);
});

test('the studio’s books show a refused refund as failed', async () => {
  const { studio } = await aRefusedRefund();

  const rows = await exportedRows(studio, 'payments', { from: '2027-03-20', to: '2027-03-20' });

  expect(rows.map((row) => row.Kind)).toEqual(['Payment', 'Refund (failed)']);
});
