import type { Language, User, UserChanges } from '@eightcount/contract/schemas/users';
import { useQueryClient } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { createContext, useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePorts } from '../providers/ports';
import { uploadFile } from '../services/api';
import { userService } from '../services/users';
import { useIsOnline } from '../stores/connection';
import { keyOf, useChange, useData, type Change, type Data } from './serverData';

export const MeContext = createContext<User | null>(null);

/** The signed-in user. */
export function useMe(): User {
  const me = useContext(MeContext);
  if (!me) throw new Error('useMe works only behind the sign-in');
  return me;
}

export function useOwnAccount(): Data<User> {
  return useData(userService.me, {}, { keepOffline: true });
}

function useKeepUser(): (user: User) => void {
  const client = useQueryClient();
  return (user) => client.setQueryData(keyOf(userService.me, {}), user);
}

export function useUpdateMe({ showsOwnFailure = false } = {}): Change<UserChanges, User> {
  return useChange((body) => userService.update({ body }), { showsOwnFailure, onSuccess: useKeepUser() });
}

/** Takes a picked picture's URI, or null to remove the picture. */
export function useSetOwnPicture(): Change<string | null, User> {
  const { files } = usePorts();
  return useChange(
    (uri) => (uri ? uploadFile(files, userService.setPicture.route, { uri }) : userService.removePicture()),
    {
      onSuccess: useKeepUser(),
    },
  );
}

/** The server writes mail in the user's language, and counts their weeks in their time zone. */
export function useLocaleSync(): void {
  const me = useMe();
  const isOnline = useIsOnline();
  const language = useTranslation().i18n.language as Language;
  const timezone = useCalendars()[0].timeZone ?? me.timezone;
  const { mutate } = useUpdateMe({ showsOwnFailure: true });
  const isOutdated = me.language !== language || me.timezone !== timezone;

  useEffect(() => {
    if (isOutdated && isOnline) mutate({ language, timezone });
  }, [isOutdated, isOnline, language, timezone, mutate]);
}
