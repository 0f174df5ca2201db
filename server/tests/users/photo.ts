import { formWith } from '@eightcount/dev/apiClient';
import sharp from 'sharp';

/** A photo that names its photographer and where it was taken. */
export async function aPhotoForm() {
  const photo = await sharp({ create: { width: 900, height: 600, channels: 3, background: 'teal' } })
    .withExif({ IFD0: { Artist: 'Xenia' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } })
    .jpeg()
    .toBuffer();
  return formWith(photo, {}, 'xenia.jpg');
}
