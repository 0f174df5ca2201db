import { progressRoutes } from '@eightcount/contract/routes/progress';
import { addNote, editNote, removeNote } from '../../controllers/progress/notes';
import { recordPractice } from '../../controllers/progress/practice';
import { summariseProgress } from '../../controllers/progress/summary';
import { listTimeline } from '../../controllers/progress/timeline';
import { endpoint } from '../endpoint';

export const progressEndpoints = [
  endpoint(progressRoutes.summary, (context, { userId }) => summariseProgress(context, userId)),
  endpoint(progressRoutes.timeline, (context, { userId, query }) => listTimeline(context, userId, query)),
  endpoint(progressRoutes.practise, (context, { userId, body }) => recordPractice(context, userId, body)),
  endpoint(progressRoutes.addNote, (context, { userId, body }) => addNote(context, userId, body)),
  endpoint(progressRoutes.editNote, (context, { userId, params, body }) => editNote(context, userId, params.id, body)),
  endpoint(progressRoutes.deleteNote, (context, { userId, params }) => removeNote(context, userId, params.id)),
];
