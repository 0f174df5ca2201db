import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { communityRoutes } from '@eightcount/contract/routes/community';
import { progressRoutes } from '@eightcount/contract/routes/progress';
import { trainingRoutes } from '@eightcount/contract/routes/training';
import { videoRoutes } from '@eightcount/contract/routes/videos';
import type { Video } from '@eightcount/contract/schemas/videos';
import { formWith } from '../apiClient';
import { countSecOf } from '../art/clip';
import { type Account } from './accounts';
import { book } from './bookings';
import { TEACHERS, type TeacherName } from './cast';
import { clipOf } from './clips';

async function upload(name: TeacherName, teacher: Account): Promise<Video> {
  const { caption, styles } = TEACHERS[name];
  const { items } = await teacher.call(videoRoutes.linkableSessions, { query: {} });
  const sessionId = items.find((session) => session.styleId === styles[0])?.id ?? '';
  const form = formWith(await readFile(await clipOf(name)), { caption, styleIds: styles.join(), sessionId });

  let video = await teacher.send(videoRoutes.upload, {}, form);
  while (video.status === 'processing') {
    await sleep(200);
    video = await teacher.call(videoRoutes.get, { params: { id: video.id } });
  }
  return video;
}

async function publishBreakdown(name: TeacherName, teacher: Account, params: { id: string }): Promise<void> {
  const countSec = countSecOf(TEACHERS[name]);
  await teacher.call(trainingRoutes.setCounts, { params, body: { bpm: 60 / countSec, firstOneSec: 0 } });
  for (const [index, label] of ['Counts 1–4', 'Counts 5–8'].entries()) {
    await teacher.call(trainingRoutes.addSection, {
      params,
      body: { label, startSec: index * 4 * countSec, endSec: (index + 1) * 4 * countSec },
    });
  }
  await teacher.call(trainingRoutes.publish, { params });
}

/** Posts a teacher's clip, which `fans` then like, practise and book from. The first of them asks a question. */
export async function postVideo(name: TeacherName, teacher: Account, fans: Account[]): Promise<string> {
  const { id, offer } = await upload(name, teacher);
  const params = { id };
  await publishBreakdown(name, teacher, params);

  for (const fan of fans) {
    await fan.call(videoRoutes.like, { params });
    await fan.call(progressRoutes.practise, { body: { id: randomUUID(), videoId: id, seconds: 540 } });
    if (offer) await book(fan, offer.session, id);
  }

  const question = await fans[0]?.call(communityRoutes.addComment, {
    params,
    body: { text: 'Where is your weight here? I keep losing my balance.', atSec: 2 },
  });
  await teacher.call(communityRoutes.addComment, {
    params,
    body: { text: 'On the standing leg, with a soft knee. Loop it at half speed first.', replyToId: question?.id },
  });
  return id;
}

/** Links a video whose class is over to the next date, which its button already offers. */
export async function relinkVideo(teacher: Account, id: string): Promise<void> {
  const { offer } = await teacher.call(videoRoutes.get, { params: { id } });
  await teacher.call(videoRoutes.update, { params: { id }, body: { sessionId: offer?.session.id } });
}
