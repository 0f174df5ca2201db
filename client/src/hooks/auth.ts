import type { CodeAttempt, SignIn } from '@eightcount/contract/schemas/auth';
import type { Language } from '@eightcount/contract/schemas/users';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePorts } from '../providers/ports';
import { authService } from '../services/auth';
import { signOut } from '../services/signOut';
import { userService } from '../services/users';
import { useAuthStore } from '../stores/auth';
import { keyOf, useChange, type Change } from './serverData';

export function forgetSignIn(): void {
  useAuthStore.setState({ token: null });
}

export function useRequestCode(): Change<string> {
  const language = useTranslation().i18n.language as Language;
  return useChange((email) => authService.requestCode({ body: { email, language } }), { showsOwnFailure: true });
}

export function useVerifyCode(): Change<CodeAttempt, SignIn> {
  const client = useQueryClient();
  return useChange((body) => authService.verifyCode({ body }), {
    showsOwnFailure: true,
    onSuccess({ token, user }) {
      client.removeQueries();
      client.setQueryData(keyOf(userService.me, {}), user);
      useAuthStore.setState({ token });
    },
  });
}

/** The phone forgets the account even when the server can't be told. */
export function useSignOut(): Change {
  const { secureStore } = usePorts();
  return useChange(() => signOut(secureStore));
}

export function useSignOutEverywhere(): Change {
  return useChange(() => authService.signOutEverywhere(), { onSuccess: forgetSignIn });
}
