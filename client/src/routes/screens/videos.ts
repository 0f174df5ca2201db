import { DownloadsScreen } from '../../screens/videos/DownloadsScreen';
import { EditVideoScreen } from '../../screens/videos/EditVideoScreen';
import { MyVideosScreen } from '../../screens/videos/MyVideosScreen';
import { SavedScreen } from '../../screens/videos/SavedScreen';
import { UploadScreen } from '../../screens/videos/UploadScreen';
import type { Screens } from '../params';
import type { VideoParams } from '../params/videos';

export const videoScreens: Screens<VideoParams> = {
  Saved: SavedScreen,
  Downloads: DownloadsScreen,
  MyVideos: MyVideosScreen,
  Upload: UploadScreen,
  EditVideo: EditVideoScreen,
};
