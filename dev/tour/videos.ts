import { randomUUID } from 'node:crypto';
import { communityRoutes } from '@eightcount/contract/routes/community';
import { progressRoutes } from '@eightcount/contract/routes/progress';
import { reportRoutes } from '@eightcount/contract/routes/reports';
import { systemRoutes } from '@eightcount/contract/routes/system';
import { trainingRoutes } from '@eightcount/contract/routes/training';
import { videoRoutes } from '@eightcount/contract/routes/videos';
import { videoJobs } from '@eightcount/server/src/jobs/videos';
import { runBatch } from '@eightcount/server/src/jobs/worker';
import { formWith } from '../apiClient';
import { tinyClip } from './files';
import type { Cast, Undo } from './tour';

async function tourTraining({ teacher, dancer }: Cast, params: { id: string }): Promise<Undo> {
  const section = await teacher.call(trainingRoutes.addSection, {
    params,
    body: { label: 'Intro', startSec: 0, endSec: 1.5 },
  });
  await teacher.call(trainingRoutes.renameSection, { params: { id: section.id }, body: { label: 'Opening' } });
  await teacher.call(trainingRoutes.setCounts, { params, body: { bpm: 120, firstOneSec: 0.5 } });
  await teacher.call(trainingRoutes.publish, { params });
  await dancer.call(trainingRoutes.breakdowns, { params });
  await dancer.call(progressRoutes.practise, {
    body: { id: randomUUID(), videoId: params.id, seconds: 90, at: new Date().toISOString() },
  });

  return async () => {
    await teacher.call(trainingRoutes.unpublish, { params });
    await teacher.call(trainingRoutes.removeCounts, { params });
    await teacher.call(trainingRoutes.removeSection, { params: { id: section.id } });
  };
}

async function tourCommunity(
  { teacher, dancer, guest, owner, moderator }: Cast,
  params: { id: string },
): Promise<Undo> {
  const comment = await dancer.call(communityRoutes.addComment, { params, body: { text: 'Which foot?', atSec: 1 } });
  const reply = await guest.call(communityRoutes.addComment, {
    params,
    body: { text: 'Buy shoes', replyToId: comment.id },
  });
  await dancer.call(communityRoutes.comments, { params, query: {} });
  await dancer.call(communityRoutes.replies, { params: { id: comment.id }, query: {} });

  await owner.call(communityRoutes.report, {
    body: { kind: 'video', targetId: params.id, reason: 'not_dance', note: 'Yoga' },
  });
  await dancer.call(communityRoutes.report, { body: { kind: 'comment', targetId: reply.id, reason: 'spam' } });
  await dancer.call(communityRoutes.block, { params: { id: guest.user.id } });
  await dancer.call(communityRoutes.blocks, { query: {} });
  await moderator.call(communityRoutes.reviewQueue, { query: {} });
  await moderator.call(communityRoutes.dismiss, { params });
  await moderator.call(communityRoutes.uphold, {
    params: { id: reply.id },
    body: { reason: 'spam', removesContent: true, stopsPosting: true },
  });
  await moderator.call(communityRoutes.stoppedAccounts, { query: {} });

  return async () => {
    await moderator.call(communityRoutes.allowPosting, { params: { id: guest.user.id } });
    await dancer.call(communityRoutes.unblock, { params: { id: guest.user.id } });
    await teacher.call(communityRoutes.removeComment, { params: { id: comment.id } });
  };
}

export async function tourVideos(cast: Cast, sessionId: string): Promise<Undo> {
  const { server, visitor, owner, teacher, dancer, studioId } = cast;
  await teacher.call(videoRoutes.linkableSessions, { query: {} });
  const { id } = await teacher.send(
    videoRoutes.upload,
    {},
    formWith(await tinyClip(), { styleIds: 'house', sessionId }),
  );
  for (const job of videoJobs) await runBatch(server.context, server.boss, job);

  const params = { id };
  await teacher.call(videoRoutes.update, {
    params,
    body: { caption: 'Footwork', styleIds: ['house', 'afro'], sessionId },
  });
  const { pathname, searchParams } = new URL(String((await dancer.call(videoRoutes.get, { params })).playbackUrl));
  const link = { expires: Number(searchParams.get('expires')), signature: String(searchParams.get('signature')) };
  await visitor.call(systemRoutes.media, { params: { key: pathname.replace('/media/', '') }, query: link });

  await dancer.call(videoRoutes.like, { params });
  await dancer.call(videoRoutes.save, { params });
  await dancer.call(videoRoutes.feed, { query: { scope: 'all', styleIds: 'house,jazz' } });
  await dancer.call(videoRoutes.list, { query: { studioId } });
  await dancer.call(videoRoutes.saved, { query: {} });
  await owner.call(videoRoutes.own, { query: {} });
  await owner.call(reportRoutes.ownVideos, { query: {} });
  await owner.call(reportRoutes.studioVideos, { params: { id: studioId }, query: {} });
  const undos = [await tourTraining(cast, params), await tourCommunity(cast, params)];

  return async () => {
    for (const undo of undos) await undo();
    await dancer.call(videoRoutes.unlike, { params });
    await dancer.call(videoRoutes.unsave, { params });
    await teacher.call(videoRoutes.remove, { params });
  };
}
