import type { Video } from '@eightcount/contract/schemas/videos';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { showFailure } from '../core/toast';
import { authorOf } from '../core/videoFacts';
import { profileService } from '../services/profiles';
import { videoService } from '../services/videos';
import { patchFeed, showFollowInFeed } from './feed';
import { refreshData } from './serverData';

/** Shows the wanted state at once, and falls back to the video's own if the server doesn't take it. */
export interface Toggle {
  isOn: boolean;
  toggle(): void;
}

function useToggle(name: string, isStored: boolean, store: (isOn: boolean) => Promise<void>): Toggle {
  // Requests of one scope go out in turn, so the last tap wins.
  const { isPending, variables, mutate } = useMutation({
    mutationFn: store,
    scope: { id: name },
    onError: showFailure,
  });
  const isOn = isPending ? variables : isStored;
  return { isOn, toggle: () => mutate(!isOn) };
}

function withLike(video: Video, isLiked: boolean): Video {
  return { ...video, isLiked, likeCount: video.likeCount - Number(video.isLiked) + Number(isLiked) };
}

export function useLike(video: Video): Toggle & { count: number } {
  const client = useQueryClient();
  const like = useToggle(`like:${video.id}`, video.isLiked, async (isLiked) => {
    await (isLiked ? videoService.like : videoService.unlike)({ params: { id: video.id } });
    patchFeed(client, (each) => (each.id === video.id ? withLike(each, isLiked) : each));
  });
  return { ...like, count: withLike(video, like.isOn).likeCount };
}

export function useSave({ id, isSaved }: Video): Toggle {
  const client = useQueryClient();
  return useToggle(`save:${id}`, isSaved, async (isOn) => {
    await (isOn ? videoService.save : videoService.unsave)({ params: { id } });
    patchFeed(client, (each) => (each.id === id ? { ...each, isSaved: isOn } : each));
    await refreshData(client);
  });
}

export function useFollowAuthor(video: Video): Toggle {
  const client = useQueryClient();
  const { id } = authorOf(video);
  return useToggle(`follow:${id}`, video.isFollowing, async (isOn) => {
    await (isOn ? profileService.follow : profileService.unfollow)({ params: { id } });
    showFollowInFeed(client, id, isOn);
  });
}
