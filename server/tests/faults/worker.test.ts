import { readFileSync } from 'node:fs';
import { videoRoutes } from '@eightcount/contract/routes/videos';
import { bookByCard, cancelBooking } from '@eightcount/dev/tests/builders/bookings';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import { aSession, aStudio } from '@eightcount/dev/tests/builders/studios';
import { aClip, aCreator, anUpload } from '@eightcount/dev/tests/builders/videos';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { encodingQueue } from '../../src/controllers/videos/encode';
import { aProcess } from '../support/processes';
import { server } from '../support/server';

/** Skips the wait for the dead worker's time limit. Another worker's maintenance and polling do the rest. */
async function letAnotherWorkerTakeOver() {
  await sql`update pgboss.job set started_on = started_on - expire_in where state = 'active'`.execute(
    server.context.db,
  );
  await server.boss.maintain();
  await server.runJobs();
}

async function encodingState() {
  const { rows } = await sql`select state from pgboss.job where name = ${encodingQueue.name}`.execute(
    server.context.db,
  );
  return rows[0].state;
}

test('a video becomes ready although its worker was killed while encoding it', async () => {
  const creator = await aCreator();
  const content = readFileSync(aClip({ durationSec: 8, size: '360x640', frameRate: 30 }));
  const { id } = await anUpload(creator, { content });
  const worker = await aProcess({ part: 'worker' });
  await expect.poll(encodingState, { interval: 5 }).toBe('active');

  await worker.end('SIGKILL');
  await letAnotherWorkerTakeOver();

  expect(await creator.call(videoRoutes.get, { params: { id } })).toMatchObject({ status: 'ready', durationSec: 8 });
});

test('a refund is paid once although its worker was killed before it heard back from the vendor', async () => {
  const dancer = await aPerson();
  const ticket = await bookByCard(dancer, await aSession(await aStudio(), { priceCents: 1500 }));
  const neverAnswering = Object.create(server.billing);
  neverAnswering.refund = (refund) => server.billing.refund(refund).then(() => new Promise(() => {}));
  const worker = await aProcess({ part: 'worker', billing: neverAnswering });
  await cancelBooking(dancer, ticket);
  await expect.poll(() => server.billing.refunds).toHaveLength(1);

  await worker.end('SIGKILL');
  await letAnotherWorkerTakeOver();

  expect(await server.context.db.selectFrom('refundPayouts').selectAll().execute()).toHaveLength(1);
  expect(server.billing.refunds).toMatchObject([{ amountCents: 1500 }]);
});
