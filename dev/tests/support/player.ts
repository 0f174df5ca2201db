import { linkUrl } from '@eightcount/contract/links';
import { expect } from '@jest/globals';
import { act, waitFor } from '@testing-library/react-native';
import { aPerson } from '../builders/people';
import { aCreator, aReadyVideo } from '../builders/videos';
import { openApp } from './app';
import { findControl } from './hands';
import { livePlayers, playFor } from './video.fake';

export const aVideoToTrain = async (creator?, options = {}) =>
  aReadyVideo(creator ?? (await aCreator()), { durationSec: 16, ...options });

/** Opens the app on the Training Player, and gives its player once the video has loaded. */
export async function openPlayer(video, { as, atSec } = {}) {
  const link = linkUrl('Training', video.id) + (atSec === undefined ? '' : `?atSec=${atSec}`);
  openApp({ as: as ?? (await aPerson()), link });
  await findControl('Tools');

  const player = livePlayers().find((each) => each.timeUpdateEventInterval > 0);
  player.duration = video.durationSec;
  await waitFor(() => expect(player.status).toBe('readyToPlay'));
  return player;
}

export const watch = (seconds: number) => act(() => playFor(seconds));

/** Lets time pass, and gives the player's position at each tenth of a second. */
export function positionsOver(seconds: number, player) {
  const positions = [];
  act(() => {
    while (positions.length < seconds * 10) {
      playFor(0.1);
      positions.push(player.currentTime);
    }
  });
  return positions;
}
