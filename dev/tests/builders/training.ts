import { trainingRoutes } from '@eightcount/contract/routes/training';
import type { Counts, NewSection } from '@eightcount/contract/schemas/training';
import type { TestPerson } from './people';

export function aSection(person: TestPerson, video: { id: string }, fields: Partial<NewSection> = {}) {
  return person.call(trainingRoutes.addSection, {
    params: { id: video.id },
    body: { label: 'Chorus', startSec: 0, endSec: 1, ...fields },
  });
}

export function setCounts(person: TestPerson, video: { id: string }, counts: Counts = { bpm: 120, firstOneSec: 0 }) {
  return person.call(trainingRoutes.setCounts, { params: { id: video.id }, body: counts });
}

export function publishBreakdown(creator: TestPerson, video: { id: string }) {
  return creator.call(trainingRoutes.publish, { params: { id: video.id } });
}

export function breakdownsSeenBy(viewer: TestPerson, video: { id: string }) {
  return viewer.call(trainingRoutes.breakdowns, { params: { id: video.id } });
}
