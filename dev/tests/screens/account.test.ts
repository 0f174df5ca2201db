import { dependencies } from '@eightcount/client/package.json';
import licences from '@eightcount/client/src/screens/account/licences.json';
import { COLORS } from '@eightcount/client/src/theme/colors';
import { linkUrl } from '@eightcount/contract/links';
import { notificationRoutes } from '@eightcount/contract/routes/notifications';
import { userRoutes } from '@eightcount/contract/routes/users';
import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { grantToAddress } from '../builders/clients';
import { notificationsOf } from '../builders/notifications';
import { aPerson } from '../builders/people';
import { runJobs } from '../builders/server';
import { aStudio } from '../builders/studios';
import { madeByFfmpeg } from '../builders/videos';
import { closeApp, openApp } from '../support/app';
import { answerAlert, findControl, findText, tap, type } from '../support/hands';
import { phone } from '../support/phone';

async function openAsAna(...taps) {
  const ana = await aPerson({ displayName: 'Ana Example', email: 'ana@example.com', timezone: 'Europe/Berlin' });
  openApp({ as: ana });
  await tap('Me', ...taps);
  return ana;
}

const serverHas = (person, route, expected) =>
  waitFor(async () => expect(await person.call(route)).toMatchObject(expected));

test('a notification opens its screen, and is then read', async () => {
  const ana = await aPerson();
  await grantToAddress(await aStudio(), ana.email, { name: 'Welcome pack' });
  openApp({ as: ana, link: linkUrl('Notifications') });

  await tap(/^Unread, A pass from Studio Nord/);

  expect(await findText('Welcome pack')).toBeOnTheScreen();
  await serverHas(ana, notificationRoutes.unread, { count: 0 });
});

test('news in the open app brings a toast and a badge', async () => {
  const ana = await openAsAna();

  await grantToAddress(await aStudio(), ana.email);
  await runJobs();

  expect(await findText('A pass from Studio Nord')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Notifications' })).toHaveTextContent(/1/));
});

test('a push message that starts the app opens its screen', async () => {
  const ana = await aPerson();
  await grantToAddress(await aStudio(), ana.email, { name: 'Welcome pack' });
  const [{ id, ...message }] = await notificationsOf(ana);
  const onMessage = (handler) => void handler({ ...message, notificationId: id, wasOpened: true });

  openApp({ as: ana, ports: { push: { register: async () => null, onMessage } } });

  expect(await findText('Welcome pack')).toBeOnTheScreen();
});

test('a switch mutes its topic', async () => {
  const ana = await openAsAna('Settings', 'Notifications', 'Reminders');

  await serverHas(ana, notificationRoutes.settings, { mutedTopics: ['reminders'] });
  expect(await findControl('Reminders')).not.toBeChecked();
});

test('an edited profile shows on Me, and is saved with its picture', async () => {
  phone.pictureToPick = madeByFfmpeg(['-f', 'lavfi', '-i', 'testsrc2=s=64x64', '-frames:v', '1'], 'jpg');
  const ana = await openAsAna('Edit profile', 'Add a picture', 'I teach');
  await findControl('Change picture');

  await type('Display name', 'Ana Nueva');
  await type('About you', 'Mostly house');
  await tap('Save');

  expect(await findText('Ana Nueva')).toBeOnTheScreen();
  await serverHas(ana, userRoutes.me, {
    bio: 'Mostly house',
    roles: ['dancer', 'teacher'],
    avatarUrl: expect.any(String),
  });
});

test('choosing miles is saved', async () => {
  const ana = await openAsAna('Settings', 'Distances', 'Miles');

  await serverHas(ana, userRoutes.me, { units: 'mi' });
});

test('choosing German changes the app, and the language of its mail', async () => {
  const ana = await openAsAna('Settings', 'Language', 'Deutsch');

  expect(await findText('Einstellungen')).toBeOnTheScreen();
  await serverHas(ana, userRoutes.me, { language: 'de' });
});

test('the dark theme outlasts a restart', async () => {
  await openAsAna('Settings', 'Theme', 'Dark');

  await closeApp();
  openApp();
  await tap('Me');

  expect(await findText('Ana Example')).toHaveStyle({ color: COLORS.dark.ink });
});

test('signing out leaves nothing of the account on the phone', async () => {
  const stored = async () =>
    JSON.stringify([await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()), ...phone.keychain]);
  const ana = await openAsAna('Settings', 'Sign out');
  await waitFor(async () => expect(await stored()).toContain(ana.email));

  await answerAlert('Sign out');
  await findControl('Send code');
  await closeApp();

  expect(await stored()).not.toMatch(new RegExp(`${ana.email}|${ana.token}`));
});

test('signing out everywhere ends the sign-in of another phone', async () => {
  const otherPhone = await aPerson({ email: 'ana@example.com' });
  await openAsAna('Settings', 'Sign out everywhere');

  await answerAlert('Sign out');
  await findControl('Send code');

  await expect(otherPhone.call(userRoutes.me)).rejects.toThrow('signed_out');
});

test('without an operator in the settings, the terms name none', async () => {
  await openAsAna('Settings', 'Terms of use');

  expect(await findText(/hasn't given contact details/)).toBeOnTheScreen();
});

test('the licence list has every dependency of the app', () => {
  const listed = licences.flatMap(({ copyrights }) => Object.keys(copyrights));

  expect(Object.keys(dependencies).filter((name) => !listed.includes(name))).toEqual(['@eightcount/contract']);
});

test('the export reaches the share sheet as one JSON file', async () => {
  await openAsAna('Settings', 'Export your data', 'Export');

  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  expect(JSON.parse(Buffer.from(phone.sharedFiles[0].bytes).toString()).account.displayName).toBe('Ana Example');
});

test.each([
  [['dancer'], 'Dancing'],
  [['dancer', 'teacher'], 'Teach and post'],
  [['dancer', 'teacher', 'owner'], 'Studio Dashboard'],
])('for the roles %j, Me begins with %s', async (roles, group) => {
  openApp({ as: await aPerson({ roles }) });

  await tap('Me');
  await findText('Studio Dashboard');

  expect(screen.getAllByText(/^(Dancing|Teach and post|Studio Dashboard)$/)[0]).toHaveTextContent(group);
});
