import { userRoutes } from '@eightcount/contract/routes/users';
import { getOwnUser, setOwnPicture, updateOwnUser } from '../../controllers/users/ownUser';
import { listStyles } from '../../controllers/users/styles';
import { endpoint } from '../endpoint';
import { uploadedPicture } from '../uploadedPicture';

export const userEndpoints = [
  endpoint(userRoutes.me, (context, { userId }) => getOwnUser(context, userId)),
  endpoint(userRoutes.update, (context, { userId, body }) => updateOwnUser(context, userId, body)),
  endpoint(userRoutes.setPicture, async (context, { userId, http }) =>
    setOwnPicture(context, userId, await uploadedPicture(http)),
  ),
  endpoint(userRoutes.removePicture, (context, { userId }) => setOwnPicture(context, userId, null)),
  endpoint(userRoutes.styles, () => listStyles()),
];
