import { trainingRoutes } from '@eightcount/contract/routes/training';
import { getBreakdowns, publishBreakdown, unpublishBreakdown } from '../../controllers/training/breakdowns';
import { removeCounts, setCounts } from '../../controllers/training/counts';
import { addSection, removeSection, renameSection } from '../../controllers/training/sections';
import { endpoint } from '../endpoint';

export const trainingEndpoints = [
  endpoint(trainingRoutes.breakdowns, (context, { userId, params }) => getBreakdowns(context, userId, params.id)),
  endpoint(trainingRoutes.addSection, (context, { userId, params, body }) =>
    addSection(context, userId, params.id, body),
  ),
  endpoint(trainingRoutes.renameSection, (context, { userId, params, body }) =>
    renameSection(context, userId, params.id, body.label),
  ),
  endpoint(trainingRoutes.removeSection, (context, { userId, params }) => removeSection(context, userId, params.id)),
  endpoint(trainingRoutes.setCounts, (context, { userId, params, body }) =>
    setCounts(context, userId, params.id, body),
  ),
  endpoint(trainingRoutes.removeCounts, (context, { userId, params }) => removeCounts(context, userId, params.id)),
  endpoint(trainingRoutes.publish, (context, { userId, params }) => publishBreakdown(context, userId, params.id)),
  endpoint(trainingRoutes.unpublish, (context, { userId, params }) => unpublishBreakdown(context, userId, params.id)),
];
