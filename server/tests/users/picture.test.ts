import { accountRoutes } from '@eightcount/contract/routes/account';
import { userRoutes } from '@eightcount/contract/routes/users';
import { formWith } from '@eightcount/dev/apiClient';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import sharp from 'sharp';
import { afterEach, expect, test, vi } from 'vitest';
import { server } from '../support/server';
import { storedFiles } from '../videos/inspect';
import { aPhotoForm } from './photo';

afterEach(() => void vi.restoreAllMocks());

const setPicture = async (person, form?) => person.send(userRoutes.setPicture, {}, form ?? (await aPhotoForm()));

test('a profile picture is resized, and loses its metadata', async () => {
  const { avatarUrl } = await setPicture(await aPerson());

  const { width, height, exif } = await sharp(await (await fetch(avatarUrl)).arrayBuffer()).metadata();
  expect({ width, height, exif }).toEqual({ width: 512, height: 512, exif: undefined });
});

test("a new picture replaces the old one's file", async () => {
  const ana = await aPerson();
  await setPicture(ana);

  await setPicture(ana);
  await server.runJobs();

  expect(storedFiles()).toHaveLength(1);
});

test.each([
  ['an empty file', ''],
  ['text', 'Hello'],
  ['an SVG drawing', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])('%s is refused', async (_, content) => {
  await expect(setPicture(await aPerson(), formWith(Buffer.from(content)))).rejects.toThrow('not_a_picture');
});

test('a picture that arrives while its account is deleted leaves no file', async () => {
  const ana = await aPerson();
  const { write } = server.context.media;
  vi.spyOn(server.context.media, 'write').mockImplementationOnce(async (key, content) => {
    await write(key, content);
    await ana.call(accountRoutes.delete);
  });

  await expect(setPicture(ana)).rejects.toThrow('signed_out');

  expect(storedFiles()).toEqual([]);
});
