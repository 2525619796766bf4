import {atom} from 'jotai';

export const openSheetCountAtom = atom(0);
