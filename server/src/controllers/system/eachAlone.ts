import type { Context } from '../../core/context';

/** For a recurring job. An item that fails holds up no other, and stays due for the next run. */
export async function eachAlone<Item>(
  { log }: Context,
  items: Item[],
  failureMessage: string,
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  for (const item of items) await work(item).catch((err) => log.warn({ err }, failureMessage));
}
