import { doorRoutes } from '@eightcount/contract/routes/door';
import { checkIn, undoCheckIn } from '../../controllers/door/checkIn';
import { messageAttendees } from '../../controllers/door/message';
import { getRoster } from '../../controllers/door/roster';
import { addWalkIn } from '../../controllers/door/walkIn';
import { endpoint } from '../endpoint';

export const doorEndpoints = [
  endpoint(doorRoutes.roster, (context, { userId, params }) => getRoster(context, userId, params.id)),
  endpoint(doorRoutes.checkIn, (context, { userId, params, body }) => checkIn(context, userId, params.id, body)),
  endpoint(doorRoutes.undoCheckIn, (context, { userId, params }) =>
    undoCheckIn(context, userId, params.id, params.bookingId),
  ),
  endpoint(doorRoutes.addWalkIn, (context, { userId, params, body }) => addWalkIn(context, userId, params.id, body)),
  endpoint(doorRoutes.message, (context, { userId, params, body }) =>
    messageAttendees(context, userId, params.id, body),
  ),
];
