import type { Library } from '@eightcount/client/src/ports/library';
import { askForFile } from './ask';

function openVideo(src: string, currentTime = 0): Promise<HTMLVideoElement> {
  return new Promise((resolve, onerror) => {
    const video = Object.assign(document.createElement('video'), { src, currentTime, onerror });
    video.oncanplay = () => resolve(video);
  });
}

export const library: Library = {
  async pickVideo() {
    const file = await askForFile('video/*');
    if (!file) return null;
    const uri = URL.createObjectURL(file);
    return { uri, sizeBytes: file.size, durationSec: (await openVideo(uri)).duration };
  },
  async pickPicture() {
    const file = await askForFile('image/jpeg,image/png');
    return file && URL.createObjectURL(file);
  },
  async frameAt(videoUri, seconds) {
    const video = await openVideo(videoUri, seconds);
    const canvas = Object.assign(document.createElement('canvas'), {
      width: video.videoWidth,
      height: video.videoHeight,
    });
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.4);
  },
};
