import { createContext, useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';

import { api, setSessionToken, subscribeToApiErrors } from '../api/client';
import { useDevice } from '../device/DeviceContext';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { createAccountStorage, type AccountStorage } from '../offline/accountStorage';
import { deleteSession, writeSession, writeUser, type Session, type User } from './sessionStorage';

const SIGNED_OUT_STORAGE_ID = 'anonymous';

interface SessionState {
  session: Session | null;
  /** How the state was reached. */
  origin: 'restore' | 'signIn' | 'signUp' | 'signOut' | 'expiry';
}

interface SessionContextValue extends SessionState {
  /** Erased at sign-out, and loses only its query cache when the server ends the session. */
  accountStorage: AccountStorage;
  startSession(session: Session, origin: 'signIn' | 'signUp'): Promise<void>;
  updateUser(user: User): Promise<void>;
  /** Works offline, and after the account is deleted. */
  signOut(): Promise<void>;
}

const SessionContext = createContext<SessionContextValue | null>(null);

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useCurrentUser(): User {
  const { session } = useSession();
  if (!session) {
    throw new Error('useCurrentUser was called without a session');
  }
  return session.user;
}

interface SessionProviderProps {
  /** Its token must already be set on the API client. */
  initialSession: Session | null;
  children: ReactNode;
}

export function SessionProvider({ initialSession, children }: SessionProviderProps) {
  const device = useDevice();
  const [state, setState] = useState<SessionState>({ session: initialSession, origin: 'restore' });
  const token = state.session?.token;
  const userId = state.session?.user.id ?? SIGNED_OUT_STORAGE_ID;
  const accountStorage = useMemo(() => createAccountStorage(device.keyValueStorage, userId), [device, userId]);
  // Responses can arrive after their session has ended, so they are compared with the latest token.
  const currentTokenRef = useRef(token);

  const replaceState = useCallback((nextState: SessionState) => {
    currentTokenRef.current = nextState.session?.token;
    setSessionToken(nextState.session?.token ?? null);
    setState(nextState);
  }, []);

  useEffect(
    () =>
      subscribeToApiErrors((error, requestToken) => {
        if (error.code === 'unauthenticated' && requestToken === currentTokenRef.current) {
          replaceState({ session: null, origin: 'expiry' });
          void Promise.allSettled([deleteSession(device), accountStorage.eraseQueryCache()]);
        }
      }),
    [device, accountStorage, replaceState],
  );

  const updateUser = useCallback(
    async (user: User) => {
      if (token && token === currentTokenRef.current) {
        setState((previous) => ({ ...previous, session: { token, user } }));
        await writeUser(device, user);
      }
    },
    [device, token],
  );

  useEffect(() => {
    if (token && state.origin === 'restore') {
      // The stored user stays in use when the request fails.
      api.get('/users/me').then(updateUser, () => undefined);
    }
  }, [token, state.origin, updateUser]);

  const value = useMemo<SessionContextValue>(
    () => ({
      ...state,
      accountStorage,
      updateUser,
      async startSession(session, origin) {
        await writeSession(device, session);
        replaceState({ session, origin });
      },
      async signOut() {
        replaceState({ session: null, origin: 'signOut' });
        // If the server is unreachable, its session row expires by itself; the phone no longer has the token.
        api.post('/auth/sign-out', { token }).catch(() => undefined);
        await Promise.all([deleteSession(device), accountStorage.erase()]);
      },
    }),
    [state, accountStorage, updateUser, device, replaceState, token],
  );

  return <SessionContext value={value}>{children}</SessionContext>;
}
