import { linkUrl } from '@eightcount/contract/links';
import { authRoutes } from '@eightcount/contract/routes/auth';
import { userRoutes } from '@eightcount/contract/routes/users';
import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { bookByCard } from '../builders/bookings';
import { aPerson } from '../builders/people';
import { newestCodeFor, setOutages } from '../builders/server';
import { aSession, aStudio } from '../builders/studios';
import { closeApp, openApp, setAirplaneMode } from '../support/app';
import { answerAlert, findControl, findText, tap, type } from '../support/hands';

const ANA = 'ana@example.com';

async function askForCode(email = ANA) {
  openApp();
  await type('E-mail address', email);
  await tap('Send code');
}

async function signIn() {
  await askForCode();
  await findText('Check your inbox');
  await type('Sign-in code', await newestCodeFor(ANA));
}

test('a mistyped address is named under its field', async () => {
  await askForCode('ana@example');

  expect(await findText('Enter an e-mail address, such as name@example.com.')).toBeOnTheScreen();
});

test('when the code can’t be sent, the typed address stays for a retry', async () => {
  await setOutages('mail');

  await askForCode();

  expect(await findText(/We couldn't send the e-mail/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(ANA);
});

test('a wrong code is refused, and a new one must wait', async () => {
  await askForCode();
  await findText('Check your inbox');

  await type('Sign-in code', (await newestCodeFor(ANA)) === '000000' ? '111111' : '000000');

  expect(await findText(/That code isn't right/)).toBeOnTheScreen();
  expect(await findText(/You can ask for a new code in \d+ s/)).toBeOnTheScreen();
});

test('the first run does not go on without a name', async () => {
  await signIn();

  await tap('Next');

  expect(await findText("This can't be left empty.")).toBeOnTheScreen();
});

test('a sign-in outlasts a restart', async () => {
  await aPerson({ email: ANA, displayName: 'Ana Example' });
  await signIn();
  await findControl('Me');

  await closeApp();
  openApp();
  await tap('Me');

  expect(await findText('Ana Example')).toBeOnTheScreen();
});

test("the server learns the phone's time zone", async () => {
  const ana = await aPerson({ timezone: 'America/Chicago' });

  openApp({ as: ana });

  await waitFor(async () => expect(await ana.call(userRoutes.me)).toMatchObject({ timezone: 'Europe/Berlin' }));
});

test('signing out everywhere on another phone returns this one to the welcome screen', async () => {
  const otherPhone = await aPerson({ email: ANA });
  openApp({ as: await aPerson({ email: ANA }) });
  await tap('Me');

  await otherPhone.call(authRoutes.signOutEverywhere);

  expect(await findControl('Send code')).toBeOnTheScreen();
});

async function signOutBeforeTheAccountLoads(person) {
  setAirplaneMode(true);
  openApp({ as: person });
  await tap('Sign out');
  await answerAlert('Sign out');
}

test('someone whose account won’t load can still sign out', async () => {
  await signOutBeforeTheAccountLoads(await aPerson());

  expect(await findControl('Send code')).toBeOnTheScreen();
});

test('a sign-out in airplane mode ends the token once the phone is back online', async () => {
  const ana = await aPerson();
  await signOutBeforeTheAccountLoads(ana);
  await findControl('Send code');
  await closeApp();

  setAirplaneMode(false);
  openApp();

  await waitFor(() => expect(ana.call(userRoutes.me)).rejects.toThrow('signed_out'));
});

test('a ticket that arrives after the phone’s clock was set back opens offline', async () => {
  const ana = await aPerson();
  const session = await aSession(await aStudio());
  const anHourAhead = jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + 3_600_000);
  openApp({ as: ana });
  await tap('Tickets');

  anHourAhead.mockRestore();
  await bookByCard(ana, session);
  await findControl(/House Foundations/);
  await closeApp();
  setAirplaneMode(true);
  openApp();
  await tap('Tickets');

  expect(await findControl(/House Foundations/)).toBeOnTheScreen();
});

test('a screen that crashes leaves the way back open', async () => {
  const session = await aSession(await aStudio());
  const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  function BrokenMap() {
    throw new Error('No map');
  }
  openApp({ as: await aPerson(), link: linkUrl('Session', session.id), ports: { maps: { Map: BrokenMap } } });
  await findText('Something went wrong. Please try again.');
  log.mockRestore();

  await tap('Back');

  expect(await findControl('Tickets')).toBeOnTheScreen();
});
