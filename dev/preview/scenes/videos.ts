import { videoRoutes } from '@eightcount/contract/routes/videos';
import { formWith } from '../../apiClient';
import { clipOf } from '../../demo/clips';
import { testRoutes } from '../../routes';
import type { Hands, Scene } from '../scene';

async function pickClip({ page, tap }: Hands): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('Choose from your library')]);
  await chooser.setFiles(await clipOf('theo'));
}

async function dragFirstHandle({ page }: Hands): Promise<void> {
  await page.getByRole('slider').first().hover();
  await page.mouse.down();
  await page.mouse.move(110, 400, { steps: 20 });
  await page.mouse.up();
}

async function postBrokenFile({ demo }: Hands): Promise<string> {
  const form = formWith(new Blob(['not a video']), { styleIds: 'house', caption: 'Loft floorwork, take two' });
  const { id } = await demo.logins.teacher.send(videoRoutes.upload, {}, form);
  await demo.logins.teacher.call(testRoutes.runJobs);
  return id;
}

export const videoScenes: Scene[] = [
  {
    name: 'feed',
    as: 'dancer',
    async play({ tap, shoot }) {
      await shoot('videos-feed');
      await tap('Following', 'Like', 'Pause video');
      await shoot('videos-feed-following');
      await tap('Like', 'More');
      await shoot('videos-feed-more');
      await tap('Close', 'Filter by style', 'Samba');
      await shoot('videos-feed-styles');
      await tap('Done');
      await shoot('videos-feed-empty');
    },
  },
  {
    name: 'saved',
    as: 'dancer',
    async play({ page, demo, tap, shoot }) {
      for (const id of demo.videoIds.slice(0, 3)) await demo.logins.dancer.call(videoRoutes.save, { params: { id } });
      await page.reload();
      await tap('Me', 'Saved');
      await shoot('videos-saved');
      await tap('Downloads');
      await shoot('videos-downloads');
      await tap('Back', 'Back', 'Feed');
      await page.context().setOffline(true);
      await shoot('videos-feed-offline');
    },
  },
  {
    name: 'upload',
    as: 'teacher',
    async play(hands) {
      const { page, demo, tap, type, shoot } = hands;
      const brokenId = await postBrokenFile(hands);
      await tap('Upload a video');
      await shoot('videos-upload-pick');
      await pickClip(hands);
      await dragFirstHandle(hands);
      await shoot('videos-upload-trim');
      await tap('Next', 'House');
      await shoot('videos-upload-styles');
      await tap('Next', 'Linked class');
      await shoot('videos-upload-class');
      await page.locator('[aria-modal]').getByRole('radio').nth(1).click();
      await type('Caption', 'Jack, heel toe, loose legs. We build on it this week.');
      await shoot('videos-upload-details');

      // Holds the upload back, so that it can be seen under way.
      await page.route(
        (url) => url.pathname === videoRoutes.upload.path,
        () => undefined,
      );
      await tap('Post video');
      await shoot('videos-mine-uploading');
      await tap('Cancel upload');
      await shoot('videos-mine');
      await tap('Edit video');
      await shoot('videos-edit');
      await demo.logins.teacher.call(videoRoutes.remove, { params: { id: brokenId } });
    },
  },
];
