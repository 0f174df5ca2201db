import { videoRoutes } from '@eightcount/contract/routes/videos';
import { listOwnVideos, updateOwnVideo } from '../../controllers/videos/own';
import { likeVideo, saveVideo, unlikeVideo, unsaveVideo } from '../../controllers/videos/reactions';
import { getFeed, getVideo, listSavedVideos, listVideos } from '../../controllers/videos/read';
import { removeOwnVideo } from '../../controllers/videos/remove';
import { listLinkableSessions } from '../../controllers/videos/sessionLinks';
import { uploadVideo } from '../../controllers/videos/upload';
import { endpoint } from '../endpoint';
import { uploadedVideo } from '../uploadedVideo';

export const videoEndpoints = [
  endpoint(videoRoutes.upload, (context, { userId, http }) => uploadVideo(context, userId, uploadedVideo(http))),
  endpoint(videoRoutes.feed, (context, { userId, query }) => getFeed(context, userId, query)),
  endpoint(videoRoutes.list, (context, { userId, query }) => listVideos(context, userId, query)),
  endpoint(videoRoutes.get, (context, { userId, params }) => getVideo(context, userId, params.id)),
  endpoint(videoRoutes.update, (context, { userId, params, body }) => updateOwnVideo(context, userId, params.id, body)),
  endpoint(videoRoutes.remove, (context, { userId, params }) => removeOwnVideo(context, userId, params.id)),
  endpoint(videoRoutes.like, (context, { userId, params }) => likeVideo(context, userId, params.id)),
  endpoint(videoRoutes.unlike, (context, { userId, params }) => unlikeVideo(context, userId, params.id)),
  endpoint(videoRoutes.save, (context, { userId, params }) => saveVideo(context, userId, params.id)),
  endpoint(videoRoutes.unsave, (context, { userId, params }) => unsaveVideo(context, userId, params.id)),
  endpoint(videoRoutes.saved, (context, { userId, query }) => listSavedVideos(context, userId, query)),
  endpoint(videoRoutes.own, (context, { userId, query }) => listOwnVideos(context, userId, query)),
  endpoint(videoRoutes.linkableSessions, (context, { userId, query }) => listLinkableSessions(context, userId, query)),
];
