import {atom} from 'jotai';

/** The action that a guest tapped. Sign-in runs it on success and clears it when it closes. */
export const signInContinuationAtom = atom<{run: () => void} | null>(null);
