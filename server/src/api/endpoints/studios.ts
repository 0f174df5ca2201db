import { studioRoutes as routes } from '@eightcount/contract/routes/studios';
import { listCurrencies } from '../../controllers/studios/currencies';
import { acceptInvitation, declineInvitation, listOwnInvitations } from '../../controllers/studios/invitations';
import { addRoom, listRooms, removeRoom, renameRoom } from '../../controllers/studios/rooms';
import {
  changeStudio,
  getStudio,
  listOwnedStudios,
  openStudio,
  setStudioPicture,
} from '../../controllers/studios/studios';
import { inviteTeacher, listTeachers, removeTeacher, setTeacherRights } from '../../controllers/studios/teachers';
import { endpoint } from '../endpoint';
import { uploadedPicture } from '../uploadedPicture';

export const studioEndpoints = [
  endpoint(routes.create, (context, { userId, body }) => openStudio(context, userId, body)),
  endpoint(routes.get, (context, { params }) => getStudio(context, params.id)),
  endpoint(routes.owned, (context, { userId }) => listOwnedStudios(context, userId)),
  endpoint(routes.update, (context, { params, body }) => changeStudio(context, params.id, body)),
  endpoint(routes.setPicture, async (context, { params, http }) =>
    setStudioPicture(context, params.id, await uploadedPicture(http)),
  ),
  endpoint(routes.removePicture, (context, { params }) => setStudioPicture(context, params.id, null)),
  endpoint(routes.currencies, (_, { query }) => listCurrencies(query.language)),

  endpoint(routes.rooms, (context, { params }) => listRooms(context, params.id)),
  endpoint(routes.addRoom, (context, { params, body }) => addRoom(context, params.id, body)),
  endpoint(routes.renameRoom, (context, { params, body }) =>
    renameRoom(context, params.id, { ...body, id: params.roomId }),
  ),
  endpoint(routes.removeRoom, (context, { params }) => removeRoom(context, params.id, params.roomId)),

  endpoint(routes.teachers, (context, { params }) => listTeachers(context, params.id)),
  endpoint(routes.invite, (context, { params, body }) => inviteTeacher(context, params.id, body.email)),
  endpoint(routes.setTeacherRights, (context, { params, body }) =>
    setTeacherRights(context, params.id, params.invitationId, body),
  ),
  endpoint(routes.removeTeacher, (context, { params }) => removeTeacher(context, params.id, params.invitationId)),

  endpoint(routes.invitations, (context, { userId }) => listOwnInvitations(context, userId)),
  endpoint(routes.acceptInvitation, (context, { userId, params }) => acceptInvitation(context, userId, params.id)),
  endpoint(routes.declineInvitation, (context, { userId, params }) => declineInvitation(context, userId, params.id)),
];
