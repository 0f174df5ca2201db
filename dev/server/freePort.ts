import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

// Below the ports that the system hands out, or it could give this one away before the program binds it.
let nextPort = randomInt(20_000, 32_000);

/** A loopback port for a program that must be told one before it starts. */
export async function freePort(): Promise<number> {
  const port = nextPort++;
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch {
    return freePort();
  }
  await once(probe.close(), 'close');
  return port;
}
