export interface Queue<Payload extends object> {
  name: string;
  /** A job that runs longer counts as lost, and is tried again. */
  timeLimitSec: number;
  /** How many jobs one worker runs at once. */
  batchSize: number;
  /** Never set: it only carries the type. */
  payload?: Payload;
}

export type RunSql = (text: string, values: unknown[]) => Promise<{ rows: unknown[] }>;

export interface JobStore {
  /** Writes the jobs through `runSql`, so that they commit or vanish with the caller's transaction. */
  add<Payload extends object>(queue: Queue<Payload>, payloads: Payload[], runSql: RunSql): Promise<void>;
}
