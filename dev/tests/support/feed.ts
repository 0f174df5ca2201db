import { expect } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { aPerson } from '../builders/people';
import { runJobs } from '../builders/server';
import { aCreator, anUpload } from '../builders/videos';
import { openApp } from './app';
import { livePlayers } from './video.fake';

export const playing = () => livePlayers().filter((player) => player.playing);
export const untilPlaying = (part: string) =>
  waitFor(() => expect(playing().map((player) => player.uri)).toEqual([expect.stringContaining(part)]));
export const untilSilent = () => waitFor(() => expect(playing()).toHaveLength(0));

/** Opens a dancer's feed on these videos, from the top down, and waits until one plays. */
export async function openFeed(uploads = [{}], profile = {}) {
  const teacher = await aCreator('Tara Teacher');
  const videos = [];
  for (const options of uploads.toReversed()) videos.unshift(await anUpload(teacher, options));
  await runJobs();

  const dancer = await aPerson(profile);
  openApp({ as: dancer });
  await waitFor(() => expect(playing()).toHaveLength(1));
  return { teacher, dancer, videos };
}
