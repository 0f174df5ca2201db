import type { Comment } from '@eightcount/contract/schemas/community';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { authorOf } from '../../core/videoFacts';
import { useComments } from '../../hooks/community';
import { useVideo } from '../../hooks/videos';
import type { ScreenProps } from '../../routes/params';
import { VideoLink } from '../progress/VideoLink';
import { CommentCard } from './CommentCard';
import { CommentMenu } from './CommentMenu';
import { Composer } from './Composer';

export function CommentsScreen({ navigation, route }: ScreenProps<'Comments'>): ReactNode {
  const { t } = useTranslation('community');
  const { videoId, atSec } = route.params;
  const video = useVideo(videoId).data;
  const [menuFor, setMenuFor] = useState<Comment | null>(null);
  const openReplies = (comment: Comment): void => navigation.navigate('Replies', { comment, atSec });

  return (
    <Screen
      title={t('comments.title')}
      scrolls={false}
      footer={<Composer videoId={videoId} atSec={atSec} label={t('comments.add')} />}
    >
      <PagedList
        from={useComments(videoId)}
        header={video && <VideoLink video={video} detail={authorOf(video).name} />}
        renderItem={(comment) => <CommentCard comment={comment} onMenu={setMenuFor} onReply={openReplies} />}
        empty={{ icon: 'comment-outline', text: t('comments.empty') }}
      />
      {menuFor && <CommentMenu comment={menuFor} onClose={() => setMenuFor(null)} />}
    </Screen>
  );
}
