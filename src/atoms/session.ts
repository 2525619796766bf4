import {atom} from 'jotai';

import {adaptersAtom} from './adapters';
import {createPersistedAtom} from './createPersistedAtom';

export interface Session {
  token: string;
  userId: string;
}

const TOKEN_KEY = 'sessionToken';

// The iOS keychain outlives an uninstall and ordinary storage does not, so a
// token counts only together with this id.
const storedUserIdAtom = createPersistedAtom<string | null>(
  'sessionUserId',
  () => null,
);

const currentSessionAtom = atom<Session | null>(null);

/** Null for a guest. */
export const sessionAtom = atom(get => get(currentSessionAtom));

export const userIdAtom = atom(get => get(sessionAtom)?.userId ?? null);

export const restoreSessionAtom = atom(null, async (get, set) => {
  const userId = get(storedUserIdAtom);
  if (userId === null) {
    return;
  }
  const token = await get(adaptersAtom).secureStorage.getString(TOKEN_KEY);
  if (token !== undefined) {
    set(currentSessionAtom, {token, userId});
  }
});

export const startSessionAtom = atom(
  null,
  async (get, set, session: Session) => {
    await get(adaptersAtom).secureStorage.setString(TOKEN_KEY, session.token);
    set(storedUserIdAtom, session.userId);
    set(currentSessionAtom, session);
  },
);

export const endSessionAtom = atom(null, async (get, set) => {
  set(storedUserIdAtom, null);
  set(currentSessionAtom, null);
  await get(adaptersAtom).secureStorage.remove(TOKEN_KEY);
});
