import { readFileSync } from 'node:fs';
import { aCreator, aReadyVideo } from '@eightcount/dev/tests/builders/videos';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { colourDistance, cornerColours, fileOf, inspect, storedFiles } from './inspect';
import { clips, SKIN_TONE } from './phoneClips';

const post = async (content: Buffer, options = {}) => aReadyVideo(await aCreator(), { content, ...options });
const firstHalf = (clip: Buffer) => clip.subarray(0, clip.length / 2);

describe('the output', () => {
  test('is H.264 and stereo AAC at the frame rate of the source, with a keyframe every second', async () => {
    expect(inspect(await post(clips.plain()))).toMatchObject({
      picture: { codec_name: 'h264', pix_fmt: 'yuv420p', avg_frame_rate: '30/1', width: 128, height: 72 },
      sound: { codec_name: 'aac', channels: 2 },
      keyframeTimes: [0, 1],
    });
  });

  test('has a short side of at most 720', async () => {
    expect(await post(clips.fullHd())).toMatchObject({ width: 720, height: 1280 });
  });

  test('holds nothing from outside the trim range', async () => {
    const video = await post(clips.threeColours(), { trimStartSec: 1, trimEndSec: 2 });

    const isGreen = cornerColours(video.playbackUrl).map((colour) => colourDistance(colour, [0, 255, 0]) < 10);
    expect(isGreen).toEqual(Array(25).fill(true));
  });

  test('replaces the original', async () => {
    const { id } = await post(clips.plain());

    expect(storedFiles()).toEqual([`${id}.jpg`, `${id}.mp4`]);
  });
});

describe('what phones produce', () => {
  test('an index at the end moves to the front', async () => {
    const file = readFileSync(fileOf((await post(clips.plain())).playbackUrl));

    expect(file.indexOf('moov')).toBeLessThan(file.indexOf('mdat'));
  });

  test('content decides, not the name', async () => {
    expect(await post(clips.quickTime(), { fileName: 'IMG_0001.MOV' })).toMatchObject({ status: 'ready' });
  });

  test('a rotated video is turned upright, once', async () => {
    const video = await post(clips.rotated());

    const { picture } = inspect(video);
    expect([picture.width, picture.height, picture.side_data_list]).toEqual([360, 640, undefined]);
    expect(colourDistance(cornerColours(video.playbackUrl)[0], [255, 0, 0])).toBeLessThan(10);
  });

  test('10-bit HDR becomes 8-bit BT.709 and keeps its colours', async () => {
    const video = await post(clips.hlg());

    expect(inspect(video).picture).toMatchObject({
      pix_fmt: 'yuv420p',
      color_space: 'bt709',
      color_transfer: 'bt709',
      color_primaries: 'bt709',
    });
    expect(colourDistance(cornerColours(video.playbackUrl)[0], SKIN_TONE)).toBeLessThan(12);
    expect(colourDistance(cornerColours(video.thumbnailUrl)[0], SKIN_TONE)).toBeLessThan(12);
  });

  test('a variable frame rate keeps its length, with the sound in step', async () => {
    const { picture, sound } = inspect(await post(clips.variableRate()));

    expect(Math.abs(picture.duration - 2)).toBeLessThan(0.1);
    expect(Math.abs(picture.duration - sound.duration)).toBeLessThan(0.05);
    expect(picture.start_time).toBe(sound.start_time);
  });

  test('240 frames a second become 60, at the same length', async () => {
    const { picture } = inspect(await post(clips.slowMotion()));

    expect(picture).toMatchObject({ avg_frame_rate: '60/1', duration: '2.000000' });
  });

  test('a video without sound is ready', async () => {
    expect(await post(clips.silent())).toMatchObject({ status: 'ready', durationSec: 2 });
  });

  test('spatial audio gives way to the track beside it', async () => {
    expect(inspect(await post(clips.spatialAudio())).sound).toMatchObject({ codec_name: 'aac', channels: 2 });
  });

  test('a metadata track is left out', async () => {
    const { streams } = inspect(await post(clips.dataTrack()));

    expect(streams.map((each) => each.codec_type)).toEqual(['video', 'audio']);
  });

  test('odd sides become even', async () => {
    expect(inspect(await post(clips.oddSize())).picture).toMatchObject({ width: 360, height: 640 });
  });

  test('the position is in neither the video nor its thumbnail', async () => {
    const video = await post(clips.located());

    expect(inspect(video).format.tags).not.toHaveProperty('location');
    expect(await sharp(fileOf(video.thumbnailUrl)).metadata()).not.toHaveProperty('exif');
  });

  test('the video is taken, and not its larger cover picture', async () => {
    expect(await post(clips.coverArt())).toMatchObject({ width: 128, height: 72, durationSec: 2 });
  });

  test('180.04 seconds are cut to 180', async () => {
    const video = await post(clips.justOver());

    expect([video.durationSec, inspect(video).format.duration]).toEqual([180, '180.000000']);
  });

  test('the limit of 180 seconds applies after trimming', async () => {
    const video = await post(clips.fourMinutes(), { trimStartSec: 100, trimEndSec: 130 });

    expect(video).toMatchObject({ status: 'ready', durationSec: 30 });
  });
});

test.each([
  ['text', 'not_a_video', clips.text, {}],
  ['an empty file', 'not_a_video', clips.empty, {}],
  ['a photo', 'not_a_video', clips.photo, {}],
  ['a song', 'not_a_video', clips.song, {}],
  ['a playlist', 'not_a_video', clips.playlist, {}],
  ['half a file without its index', 'video_cut_short', () => firstHalf(clips.plain()), {}],
  ['half a file with its index', 'video_cut_short', () => firstHalf(clips.indexFirst()), {}],
  ['four minutes of video', 'video_too_long', clips.fourMinutes, {}],
  ['a trim that starts after the end', 'video_too_short', clips.plain, { trimStartSec: 5 }],
])('%s fails with %s and leaves no file', async (_, failureReason, clip, options) => {
  const video = await post(clip(), options);

  expect(video).toMatchObject({ status: 'failed', failureReason, playbackUrl: null });
  expect(storedFiles()).toEqual([]);
});
