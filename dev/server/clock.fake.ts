import type { Clock } from '@eightcount/server/src/ports/clock';
import { add, type Duration } from 'date-fns';

/** Follows real time until it is set or advanced, and then stands still. */
export class FakeClock implements Clock {
  private stoppedAt: Date | null = null;

  now(): Date {
    return this.stoppedAt ?? new Date();
  }

  set(time: Date | string | null): void {
    this.stoppedAt = time === null ? null : new Date(time);
  }

  advance(duration: Duration): void {
    this.set(add(this.now(), duration));
  }
}
