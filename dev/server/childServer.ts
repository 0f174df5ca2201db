// An API or a worker in a process of its own, which a test can kill. Its billing calls go to the parent's fake.
import { EventEmitter, once } from 'node:events';
import { readSettings } from '@eightcount/server/src/config/settings';
import type { BillingProvider } from '@eightcount/server/src/ports/billing';
import { runServer } from '@eightcount/server/src/run';

export interface BillingCall {
  id: string;
  method: keyof BillingProvider;
  argument: never;
}

const answers = new EventEmitter().setMaxListeners(0);
process.on('message', (answer: { id: string }) => answers.emit(answer.id, answer));
process.channel?.unref();

const relay = (method: keyof BillingProvider) => async (argument: unknown) => {
  const id = crypto.randomUUID();
  process.send?.({ id, method, argument });
  const [{ result, error }] = await once(answers, id);
  if (error) throw error;
  return result;
};

await runServer(process.argv[2], readSettings(process.env), {
  clock: { now: () => new Date() },
  push: { send: async () => undefined },
  billing: {
    findReceipt: relay('findReceipt'),
    findBookingReceipts: relay('findBookingReceipts'),
    registerPrice: relay('registerPrice'),
    refund: relay('refund'),
    stopRenewal: relay('stopRenewal'),
    getMembership: relay('getMembership'),
  },
});
