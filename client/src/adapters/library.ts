import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import type { Library } from '../ports/library';

const MAX_PICTURE_WIDTH = 1600;

export const library: Library = {
  async pickVideo() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'videos' })).assets?.[0];
    if (!asset) return null;
    // The picker's own `fileSize` may be missing.
    return { uri: asset.uri, durationSec: (asset.duration ?? 0) / 1000, sizeBytes: new File(asset.uri).size };
  },
  async pickPicture() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!asset) return null;
    const width = Math.min(asset.width, MAX_PICTURE_WIDTH);
    const picture = await ImageManipulator.manipulate(asset.uri).resize({ width }).renderAsync();
    return (await picture.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })).uri;
  },
  async frameAt(videoUri, seconds) {
    return (await getThumbnailAsync(videoUri, { time: Math.round(seconds * 1000), quality: 0.4 })).uri;
  },
};
