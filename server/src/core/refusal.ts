import type { RefusalCode } from '@eightcount/contract/refusals';
import type { ErrorDetails } from '@eightcount/contract/schemas/common';

/** A request that the rules turn down. The app translates its code. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly details?: ErrorDetails,
  ) {
    super(code.replaceAll('_', ' '));
  }
}

/** Something that we depend on is down, and a retry may well work. */
export class Outage extends Refusal {
  constructor(override readonly cause: unknown) {
    super('unavailable');
  }
}

export function orNotFound<Row>(row: Row | null | undefined): Row {
  if (row === null || row === undefined) throw new Refusal('not_found');
  return row;
}
