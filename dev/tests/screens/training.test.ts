import { progressRoutes } from '@eightcount/contract/routes/progress';
import { videoRoutes } from '@eightcount/contract/routes/videos';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { aPerson } from '../builders/people';
import { aSection, breakdownsSeenBy, setCounts } from '../builders/training';
import { aCreator } from '../builders/videos';
import { closeApp, openApp, setAirplaneMode, setAppState } from '../support/app';
import { answerAlert, findControl, findText, tap, type, waitUntilGone } from '../support/hands';
import { phone } from '../support/phone';
import { aVideoToTrain, openPlayer, watch } from '../support/player';

let creator, dancer, video;

beforeEach(async () => {
  [creator, dancer] = await Promise.all([aCreator(), aPerson()]);
  video = await aVideoToTrain(creator);
});

const open = (atSec?) => openPlayer(video, { as: dancer, atSec });
const slider = (name) => screen.getByRole('adjustable', { name });

function watchWakeLock() {
  const events = [];
  jest.spyOn(jest.requireActual('expo-keep-awake'), 'useKeepAwake').mockImplementation(function useKeepAwake() {
    useEffect(() => {
      events.push('taken');
      return () => void events.push('released');
    }, []);
  });
  return events;
}

test('a loop from 9.2 s to 11.2 s restarts at 9.2 s', async () => {
  const player = await open(9.2);
  await tap('Loop', 'Forward 2 seconds', 'Set B', 'Play');
  player.seeks = [];

  watch(5);

  expect(player.seeks).toEqual([9.2, 9.2]);
});

test('the video pauses when the phone locks', async () => {
  const player = await open();

  setAppState('background');

  expect(player.playing).toBe(false);
});

test('the video pauses when another screen opens', async () => {
  const player = await open();

  await tap('Comments');

  await findText(/No comments yet/);
  expect(player.playing).toBe(false);
});

test('the screen stays awake while a loop runs for five minutes, and until it is paused', async () => {
  const wakeLock = watchWakeLock();
  await open(12);

  await tap('Loop', 'Play');
  watch(300);
  expect(wakeLock).toEqual(['taken']);

  await tap('Pause');
  expect(wakeLock).toEqual(['taken', 'released']);
});

test('the clock runs without redrawing the video or the controls', async () => {
  await open();
  const drawn = () => [screen.getByTestId('mirror').props, screen.getByLabelText('Tools').props];
  const before = drawn();

  watch(3.1);

  expect(screen.getByText('0:03 / 0:16')).toBeOnTheScreen();
  expect(drawn().map((props, index) => props === before[index])).toEqual([true, true]);
});

test('choosing a speed does not start a paused video', async () => {
  const player = await open(3);

  await tap('0.25×');

  expect(player.playing).toBe(false);
});

test('when a call stops the video, the button offers Play', async () => {
  const player = await open();

  player.pause();

  expect(await findControl('Play')).toBeOnTheScreen();
});

test('a marker that is dragged past the other stops 1 s from it', async () => {
  await open(10);
  await tap('Loop');

  act(() =>
    fireGestureHandler(getByGestureTestId('Loop end'), [
      { translationX: 0 },
      { translationX: -1 },
      { translationX: -5000 },
    ]),
  );

  expect(slider('Loop end')).toHaveAccessibilityValue({ text: '0:11.0' });
});

test('a screen reader moves a marker by a second', async () => {
  await open(10);
  await tap('Loop');

  fireEvent(slider('Loop start'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

  expect(slider('Loop start')).toHaveAccessibilityValue({ text: '0:09.0' });
});

test('a scrub to the middle of the timeline plays on from the middle of the video', async () => {
  const player = await open();
  const x = Dimensions.get('window').width / 2;

  act(() => fireGestureHandler(getByGestureTestId('Position in the video'), [{ x: 0 }, { x }, { x }]));

  expect(player.currentTime).toBe(8);
  expect(player.playing).toBe(true);
});

test('a video that fails can be tried again from where it stopped', async () => {
  const player = await open(5);
  act(() => player.fail());

  await tap('Try again');

  await waitFor(() => expect(player.playing).toBe(true));
  expect(player.currentTime).toBe(5);
});

test('a loop that is saved as a section can be jumped to after a restart', async () => {
  await open(6);
  await tap('Loop', 'Forward 2 seconds', 'Set B', 'Sections', 'Add section');
  await type('Name', 'The turn');
  await tap('Save');
  await findControl('The turn');
  await closeApp();

  const player = await open();
  await tap('Sections', 'The turn');
  watch(3);

  expect(player.seeks).toEqual([6, 6]);
});

test('a section can be renamed, and then deleted by its new name', async () => {
  await aSection(dancer, video, { label: 'Chorus' });
  await open();

  await tap('Sections', 'Rename Chorus');
  await type('Name', 'Bridge');
  await tap('Save', 'Delete Bridge');
  await answerAlert('Delete');

  expect(await findText(/No sections yet/)).toBeOnTheScreen();
});

test('a video that was saved, but never opened, has its sections offline', async () => {
  await aSection(dancer, video, { label: 'Chorus' });
  await dancer.call(videoRoutes.save, { params: { id: video.id } });
  openApp({ as: dancer });
  await waitFor(() => expect(phone.downloads.size).toBe(2));
  await closeApp();
  setAirplaneMode(true);

  await open();
  await tap('Sections');

  expect(await findControl('Chorus')).toBeOnTheScreen();
});

test('a saved video trains offline, and the minutes really played are sent later', async () => {
  await open();
  await tap('More', 'Save video');
  await waitFor(() => expect(phone.downloads.size).toBe(2));
  await closeApp();
  setAirplaneMode(true);

  const player = await open();
  await tap('0.5×', 'Forward 2 seconds');
  watch(180);
  await tap('Pause');
  watch(120);
  await tap('Mark practised');
  setAirplaneMode(false);

  expect(player.uri).toMatch(/^file:/);
  await waitFor(async () => expect(await dancer.call(progressRoutes.summary)).toMatchObject({ practiceMinutes: 3 }));
});

test('the speed ladder goes up one speed after each two passes', async () => {
  const player = await open(13);
  await tap('Loop', 'Tools', 'Speed ladder', '2', 'Climb the ladder');

  // Two passes of 3 s take 12 s at 0.5×, and 8 s at 0.75×.
  const speeds = [11.5, 1, 7, 1].map((seconds) => {
    watch(seconds);
    return player.playbackRate;
  });

  expect(speeds).toEqual([0.5, 0.75, 0.75, 1]);
});

test('counts that are tapped at half speed are saved at the true tempo', async () => {
  await open(2);
  await tap('0.5×', 'Tools', 'Set the counts', 'The first 1 is here', 'Play');

  for (let beat = 0; beat < 4; beat++) {
    await tap('Tap the beat');
    watch(1);
  }
  await tap('Save');
  await waitUntilGone('Tap the beat');

  expect((await breakdownsSeenBy(dancer, video)).own.counts).toEqual({ bpm: 120, firstOneSec: 2 });
});

test('a dancer loops by the eight-counts that the teacher has published', async () => {
  await setCounts(creator, video, { bpm: 120, firstOneSec: 1 });
  await openPlayer(video, { as: creator });
  await tap('Tools', 'Publish for everyone');
  await screen.findByRole('switch', { name: 'Publish for everyone', checked: true });
  await closeApp();

  await open(6);
  await tap('Tools', 'Show counts', 'Loop 1 eight-count');
  watch(5.3);

  expect(screen.getByLabelText('Count 3, eight-count 2')).toBeOnTheScreen();
});

test('self view shows the front camera beside the video', async () => {
  await open();

  await tap('Tools', 'Self view');

  expect(await screen.findByLabelText('front camera')).toBeOnTheScreen();
});

test("with the camera blocked, self view leads to the phone's settings", async () => {
  phone.cameraAccess = 'blocked';
  await open();

  await tap('Tools', 'Self view');

  expect(await findControl("Open the phone's settings")).toBeOnTheScreen();
});
