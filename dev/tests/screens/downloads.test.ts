import { authRoutes } from '@eightcount/contract/routes/auth';
import { expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { closeApp, openApp, setAirplaneMode } from '../support/app';
import { openFeed, untilPlaying } from '../support/feed';
import { answerAlert, findControl, findText, tap } from '../support/hands';
import { phone } from '../support/phone';

async function saveAndDownload() {
  await tap('Save');
  await waitFor(() => expect(phone.downloads.size).toBe(2));
}

test('after a restart in airplane mode, a saved video plays from its file under a banner', async () => {
  const { videos } = await openFeed();
  await saveAndDownload();
  await closeApp();

  setAirplaneMode(true);
  openApp();

  expect(await findText("You're offline. Showing your saved videos.")).toBeOnTheScreen();
  await untilPlaying(`file:///downloads/${videos[0].id}.mp4`);
});

test('taking a video off Saved deletes its files', async () => {
  await openFeed();
  await saveAndDownload();

  await tap('Me', 'Saved', 'Remove from Saved');

  await findText(/Save videos in the feed/);
  await waitFor(() => expect(phone.downloads.size).toBe(0));
});

test('turning downloads off frees their space', async () => {
  await openFeed();
  await saveAndDownload();
  await tap('Me', 'Saved', 'Downloads');
  await findText('1 MB of 500 MB');

  await tap('Download saved videos');
  await answerAlert('Turn off');

  expect(await findText('0 MB of 500 MB')).toBeOnTheScreen();
  expect(phone.downloads.size).toBe(0);
});

test('a sign-out deletes the downloads', async () => {
  const { dancer } = await openFeed();
  await saveAndDownload();

  await dancer.call(authRoutes.signOutEverywhere);

  await findControl('Send code');
  expect(phone.downloads.size).toBe(0);
});
