import { authRoutes } from '@eightcount/contract/routes/auth';
import { signInCodeIn } from '@eightcount/dev/routes';
import { aPerson, aVisitor } from '@eightcount/dev/tests/builders/people';
import { mailsTo, newestCodeFor } from '@eightcount/dev/tests/builders/server';
import { afterEach, expect, test, vi } from 'vitest';
import { AddressRejected } from '../../src/ports/mail';
import { server } from '../support/server';

const ANA = 'ana@example.com';

async function requestCode(email = ANA, language?: 'de') {
  await aVisitor().call(authRoutes.requestCode, { body: { email, language } });
  return newestCodeFor(email);
}

const verify = (code: string, email = ANA) => aVisitor().call(authRoutes.verifyCode, { body: { email, code } });
const otherThan = (code: string) => (code === '000000' ? '111111' : '000000');

afterEach(() => void vi.restoreAllMocks());

test('a mailed code makes a new, empty account', async () => {
  const { user } = await verify(await requestCode());

  expect(user).toMatchObject({ email: ANA, displayName: '', roles: ['dancer'] });
});

test('the mail carries the code as HTML too', async () => {
  const code = await requestCode();

  expect((await mailsTo(ANA))[0].html).toContain(code);
});

test("the mail is in the phone's language", async () => {
  await requestCode(ANA, 'de');

  expect((await mailsTo(ANA))[0].subject).toBe('Dein Anmeldecode für Eightcount');
});

test('an address with spaces and capitals finds the same account', async () => {
  const ana = await aPerson({ email: ANA });

  const { user } = await verify(await requestCode(' Ana@Example.com '), 'ANA@example.com');

  expect(user.id).toBe(ana.id);
});

test("the reply doesn't tell whether an account exists", async () => {
  await aPerson({ email: ANA });
  async function replyTo(email) {
    const body = new Blob([JSON.stringify({ email })], { type: 'application/json' });
    const reply = await aVisitor().fetch(authRoutes.requestCode.path, { method: 'POST', body });
    return [reply.status, await reply.text()];
  }

  expect(await replyTo(ANA)).toEqual(await replyTo('nobody@example.com'));
});

test('a code works once', async () => {
  const code = await requestCode();
  await verify(code);

  await expect(verify(code)).rejects.toThrow('code_expired');
});

test('a code dies after 10 minutes', async () => {
  const code = await requestCode();
  server.clock.advance({ minutes: 10 });

  await expect(verify(code)).rejects.toThrow('code_expired');
});

test('a code survives 4 wrong tries', async () => {
  const code = await requestCode();
  await Promise.allSettled(Array.from({ length: 4 }, () => verify(otherThan(code))));

  await expect(verify(code)).resolves.toHaveProperty('token');
});

test('a code dies after 5 wrong tries, even if they come at once', async () => {
  const code = await requestCode();
  await Promise.allSettled(Array.from({ length: 5 }, () => verify(otherThan(code))));

  await expect(verify(code)).rejects.toThrow('code_expired');
});

test('neither the code nor the address is stored in the clear', async () => {
  const code = await requestCode();

  const [row] = await server.context.db.selectFrom('signInCodes').selectAll().execute();

  expect(`${row.codeHash} ${row.emailHash}`).not.toMatch(new RegExp(`${code}|${ANA}`));
});

test('a second code within 30 seconds is refused, with the time to wait', async () => {
  server.clock.set('2027-03-01T10:00:00Z');
  await requestCode();
  server.clock.advance({ seconds: 29 });

  await expect(requestCode()).rejects.toMatchObject({ code: 'code_too_soon', details: { seconds: 1 } });
});

test('an address gets 10 codes in an hour', async () => {
  for (let sent = 0; sent < 10; sent++) {
    await requestCode();
    server.clock.advance({ seconds: 30 });
  }

  await expect(requestCode()).rejects.toThrow('code_limit_reached');
});

test('a code that could not be mailed can be asked for again at once', async () => {
  server.mailbox.state = 'down';
  await expect(requestCode()).rejects.toThrow('mail_unavailable');
  server.mailbox.state = 'up';

  await expect(verify(await requestCode())).resolves.toHaveProperty('token');
});

test('a code that was guessed at counts, although it could not be mailed', async () => {
  vi.spyOn(server.context.mail, 'send').mockImplementationOnce(async (mail) => {
    await expect(verify(otherThan(signInCodeIn(mail)))).rejects.toThrow('code_wrong');
    throw new Error('Timed out');
  });
  await expect(requestCode()).rejects.toThrow('mail_unavailable');

  await expect(requestCode()).rejects.toThrow('code_too_soon');
});

test('an address that the mail server rejects is bad input, and no outage', async () => {
  vi.spyOn(server.context.mail, 'send').mockRejectedValueOnce(new AddressRejected());

  await expect(requestCode()).rejects.toMatchObject({ status: 400, details: { field: 'email' } });
});

test('100 people sign in within a minute from one IP address', async () => {
  server.clock.set('2027-03-01T10:00:00Z');
  const emails = Array.from({ length: 100 }, (_, index) => `guest${index}@example.com`);

  const signIns = await Promise.all(emails.map(async (email) => verify(await requestCode(email), email)));

  expect(signIns.map(({ user }) => user.email)).toEqual(emails);
});

test('one IP address gets 400 tries in a minute', async () => {
  server.clock.set('2027-03-01T10:00:00Z');
  for (let tries = 0; tries < 400; tries += 20)
    await Promise.allSettled(Array.from({ length: 20 }, () => verify('123456')));

  await expect(verify('123456')).rejects.toThrow('too_many_requests');
});
