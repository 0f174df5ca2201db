import type { Comment } from '@eightcount/contract/schemas/community';
import { StackActions, useNavigation } from '@react-navigation/native';

/** The params by which a screen says what it is about. */
interface Subject {
  videoId?: string;
  teacherId?: string;
  studioId?: string;
  targetId?: string;
  comment?: Comment;
}

function idsIn({ videoId, teacherId, studioId, targetId, comment }: Subject = {}): (string | undefined)[] {
  return [videoId, teacherId, studioId, targetId, comment?.id, comment?.author.id];
}

/** Blocking a video's creator hides the video too. */
export function hiddenWithAuthor({ author, isByCreator, videoId }: Comment): string[] {
  return isByCreator ? [author.id, videoId] : [author.id];
}

/** Gives a function that goes back past every screen that is about something just hidden or removed. */
export function useLeaveHidden(): (ids: string[]) => void {
  const navigation = useNavigation();

  return (ids) => {
    const routes = navigation.getState()?.routes ?? [];
    const first = routes.findIndex(({ params }) => ids.some((id) => idsIn(params).includes(id)));
    if (first > 0) navigation.dispatch(StackActions.pop(routes.length - first));
  };
}
