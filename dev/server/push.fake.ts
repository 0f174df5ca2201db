import type { Push, PushPayload } from '@eightcount/server/src/ports/push';

/** Records what the server sends. The phone's fake collects it from there. */
export class FakePush implements Push {
  sent: (PushPayload & { userId: string })[] = [];
  isDown = false;

  async send(userId: string, payload: PushPayload): Promise<void> {
    if (this.isDown) throw new Error('The push service is down');
    this.sent.push({ ...payload, userId });
  }
}
