import {atom} from 'jotai';

import {adaptersAtom} from '@/atoms/adapters';
import {endSessionAtom, sessionAtom} from '@/atoms/session';

const SIGNED_OUT_TOKENS_KEY = 'signedOutTokens';

const tokensAtom = atom<string[]>([]);

const storeTokensAtom = atom(null, async (get, set, tokens: string[]) => {
  set(tokensAtom, tokens);
  const {secureStorage} = get(adaptersAtom);
  await (tokens.length === 0
    ? secureStorage.remove(SIGNED_OUT_TOKENS_KEY)
    : secureStorage.setString(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens)));
});

/** Tokens of signed-out sessions that the server has not ended yet, oldest first. */
export const signedOutTokensAtom = atom(get => get(tokensAtom));

export const restoreSignedOutTokensAtom = atom(null, async (get, set) => {
  const {secureStorage} = get(adaptersAtom);
  const json = await secureStorage.getString(SIGNED_OUT_TOKENS_KEY);
  if (json !== undefined) {
    set(tokensAtom, JSON.parse(json) as string[]);
  }
});

export const removeSignedOutTokenAtom = atom(null, (get, set, token: string) =>
  set(
    storeTokensAtom,
    get(tokensAtom).filter(storedToken => storedToken !== token),
  ),
);

/** Ends the session on the device at once; `useSessionRevocation` ends it on the server. */
export const signOutAtom = atom(null, async (get, set) => {
  const session = get(sessionAtom);
  if (session !== null) {
    await Promise.all([
      set(storeTokensAtom, [...get(tokensAtom), session.token]),
      set(endSessionAtom),
    ]);
  }
});
