import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { tap } from '../support/hands';
import { aVideoToTrain, openPlayer, positionsOver, watch } from '../support/player';

const FORWARD = 'Forward 2 seconds';

test('check 9: at 0.5× with mirror and a loop from 10 s to 14 s, only that span repeats, slowed and mirrored', async () => {
  const player = await openPlayer(await aVideoToTrain());

  await tap('0.5×', 'Mirror');
  await tap(FORWARD, FORWARD, FORWARD, FORWARD, FORWARD, 'Loop');
  await tap(FORWARD, FORWARD, 'Set B');
  const positions = positionsOver(25, player);

  expect(Math.min(...positions)).toBeGreaterThanOrEqual(10);
  expect(Math.max(...positions)).toBeCloseTo(14, 1);
  // Four seconds at half speed take eight, so in 25 the loop begins again three times.
  expect(positions.filter((second, index) => second < positions[index - 1])).toHaveLength(3);
  expect(player).toMatchObject({ playbackRate: 0.5, preservesPitch: true });
  expect(screen.getByTestId('mirror')).toHaveStyle({ transform: [{ scaleX: -1 }] });
});

// iOS and Android end a video in different ways.
test("a loop that ends at the video's last frame restarts at A", async () => {
  const player = await openPlayer(await aVideoToTrain(), { atSec: 14 });

  await tap('Loop', 'Play');
  watch(4.5);

  expect(player.playing).toBe(true);
  expect(player.currentTime).toBeCloseTo(14.5, 1);
});
