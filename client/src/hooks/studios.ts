import type { Page } from '@eightcount/contract/schemas/common';
import type {
  Invitation,
  NamedCurrency,
  NewStudio,
  Room,
  RoomFields,
  Studio,
  StudioChanges,
  StudioTeacher,
  TeacherRights,
} from '@eightcount/contract/schemas/studios';
import type { Language } from '@eightcount/contract/schemas/users';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePorts } from '../providers/ports';
import { uploadFile } from '../services/api';
import { studioService } from '../services/studios';
import { keyOf, useChange, useData, type Change, type Data } from './serverData';

export function useStudio(id: string): Data<Studio> {
  return useData(studioService.get, { params: { id } });
}

export function useOwnedStudios(): Data<Page<Studio>> {
  return useData(studioService.owned, {}, { keepOffline: true });
}

export function useCurrencies(): Data<Page<NamedCurrency>> {
  const language = useTranslation().i18n.language as Language;
  return useData(studioService.currencies, { query: { language } }, { isSteady: true });
}

function useKeepStudio(): (studio: Studio) => void {
  const client = useQueryClient();
  return (studio) => client.setQueryData(keyOf(studioService.get, { params: { id: studio.id } }), studio);
}

export function useOpenStudio(): Change<NewStudio, Studio> {
  return useChange((body) => studioService.create({ body }), { showsOwnFailure: true, onSuccess: useKeepStudio() });
}

export function useUpdateStudio(id: string): Change<StudioChanges, Studio> {
  return useChange((body) => studioService.update({ params: { id }, body }), {
    showsOwnFailure: true,
    onSuccess: useKeepStudio(),
  });
}

/** Takes a picked picture's URI, or null to remove the picture. */
export function useSetStudioPicture(id: string): Change<string | null, Studio> {
  const { files } = usePorts();
  const params = { id };
  return useChange(
    (uri) =>
      uri
        ? uploadFile(files, studioService.setPicture.route, { params, uri })
        : studioService.removePicture({ params }),
    { onSuccess: useKeepStudio() },
  );
}

export function useRooms(id: string): Data<Page<Room>> {
  return useData(studioService.rooms, { params: { id } });
}

/** Without a `roomId`, it adds a room. */
export function useSaveRoom(id: string, roomId?: string): Change<RoomFields, Room> {
  return useChange(
    (body) =>
      roomId
        ? studioService.renameRoom({ params: { id, roomId }, body })
        : studioService.addRoom({ params: { id }, body }),
    { showsOwnFailure: true },
  );
}

export function useRemoveRoom(id: string): Change<string> {
  return useChange((roomId) => studioService.removeRoom({ params: { id, roomId } }));
}

export function useStudioTeachers(id: string): Data<Page<StudioTeacher>> {
  return useData(studioService.teachers, { params: { id } });
}

export function useInviteTeacher(id: string): Change<{ email: string }, StudioTeacher> {
  return useChange((body) => studioService.invite({ params: { id }, body }), { showsOwnFailure: true });
}

export function useSetTeacherRights(id: string, invitationId: string): Change<TeacherRights> {
  return useChange((body) => studioService.setTeacherRights({ params: { id, invitationId }, body }));
}

export function useRemoveTeacher(id: string): Change<string> {
  return useChange((invitationId) => studioService.removeTeacher({ params: { id, invitationId } }));
}

/** Those that wait for an answer, and those accepted: the studios where the user teaches. */
export function useInvitations(): Data<Page<Invitation>> {
  return useData(studioService.invitations, {});
}

export function useOpenInvitations(): Invitation[] {
  return useInvitations().data?.items.filter(({ status }) => status === 'invited') ?? [];
}

export function useAcceptInvitation(): Change<string> {
  return useChange((id) => studioService.acceptInvitation({ params: { id } }));
}

/** For an accepted invitation, this leaves the studio. */
export function useDeclineInvitation(): Change<string> {
  return useChange((id) => studioService.declineInvitation({ params: { id } }));
}
