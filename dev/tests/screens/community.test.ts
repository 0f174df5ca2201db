import { linkUrl } from '@eightcount/contract/links';
import { beforeEach, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { aComment, aModerator, block, commentsSeenBy, report } from '../builders/community';
import { notificationsOf } from '../builders/notifications';
import { aPerson } from '../builders/people';
import { aCreator } from '../builders/videos';
import { openApp, setAirplaneMode } from '../support/app';
import { answerAlert, findControl, findText, tap, type } from '../support/hands';
import { aVideoToTrain, openPlayer } from '../support/player';

const OTTOS_MENU = 'Options for the comment by Otto';

let creator, dancer, otto, video;

beforeEach(async () => {
  [creator, dancer, otto] = await Promise.all([aCreator(), aPerson(), aPerson({ displayName: 'Otto' })]);
  video = await aVideoToTrain(creator);
});

const openComments = (as = dancer) => openApp({ as, link: linkUrl('Comments', video.id) });

test('a comment can be pinned to where the player stands', async () => {
  await openPlayer(video, { as: dancer, atSec: 7 });

  await tap('Comments', 'Pin to 0:07');
  await type('Add a comment', 'Which foot?');
  await tap('Post');

  expect(await findControl('At 0:07')).toBeOnTheScreen();
});

test('a pinned comment opens the player at its moment', async () => {
  await aComment(otto, video, { atSec: 12.5 });
  openComments();

  await tap('At 0:12');

  expect(await findText('0:12 / 0:16')).toBeOnTheScreen();
});

test('a pinned comment leads back to the player that is already open', async () => {
  await aComment(otto, video, { atSec: 12.5 });
  const player = await openPlayer(video, { as: dancer });

  await tap('Comments', 'At 0:12');

  await findText('0:12 / 0:16');
  expect(player.currentTime).toBe(12.5);
});

test("the creator's reply is marked", async () => {
  await aComment(otto, video);
  openComments(creator);

  await tap('Reply');
  await type('Add a reply', 'The left one.');
  await tap('Post');

  expect(await findText('Creator')).toBeOnTheScreen();
});

test("a comment that can't be sent stays in its box", async () => {
  openComments();
  await type('Add a comment', 'Which foot?');
  setAirplaneMode(true);

  await tap('Post');

  expect(await findText(/Connect to the internet/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Which foot?');
});

test('removing a comment from within its thread returns to the comments', async () => {
  await aComment(otto, video);
  openComments(creator);

  await tap('Reply');
  await findText(/No replies yet/);
  await tap(OTTOS_MENU, 'Remove comment');
  await answerAlert('Remove');

  expect(await findText(/No comments yet/)).toBeOnTheScreen();
});

test('a report needs a reason', async () => {
  await aComment(otto, video);
  openComments();

  await tap(OTTOS_MENU, 'Report comment', 'Send report');

  expect(await findText('Pick a reason.')).toBeOnTheScreen();
});

test('reporting one comment and blocking its author hides them all', async () => {
  await aComment(otto, video);
  await aComment(otto, video);
  openComments();

  await tap(OTTOS_MENU, 'Report comment', 'Spam or a scam', 'Also block Otto', 'Send report');

  expect(await findText(/No comments yet/)).toBeOnTheScreen();
});

test("blocking the creator leaves their video's comments", async () => {
  await aComment(creator, video);
  openComments();

  await tap('Options for the comment by Tara Teacher', 'Block Tara Teacher');
  await answerAlert('Block');

  expect(await findControl('Me')).toBeOnTheScreen();
});

test('a blocked person can be unblocked in Settings', async () => {
  await aComment(otto, video);
  await block(dancer, otto);
  openApp({ as: dancer });

  await tap('Me', 'Settings', 'Blocked people', 'Unblock');

  await findText(/You haven't blocked anyone/);
  expect(await commentsSeenBy(dancer, video)).toHaveLength(1);
});

test('a moderator removes a reported video and stops its creator', async () => {
  await report(dancer, 'video', video, { reason: 'not_dance' });
  openApp({ as: await aModerator() });

  await tap('Me', 'Review queue', /Video by Tara Teacher/, 'Stop this account from posting', 'Apply decision');
  await answerAlert('Apply');

  await findText(/Nothing to review/);
  expect((await notificationsOf(creator)).map(({ kind }) => kind).sort()).toEqual([
    'content_removed',
    'posting_stopped',
  ]);
});

test('a moderator dismisses a report, and the comment stays', async () => {
  await report(dancer, 'comment', await aComment(otto, video));
  openApp({ as: await aModerator() });

  await tap('Me', 'Review queue', /Comment by Otto/, 'Dismiss reports');

  await findText(/Nothing to review/);
  expect(await commentsSeenBy(creator, video)).toHaveLength(1);
});
