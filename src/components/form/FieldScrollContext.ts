import {createContext} from 'react';
import type {View} from 'react-native';

/** Scrolls a field and its error into view. Null outside FormScrollView. */
export const FieldScrollContext = createContext<((field: View) => void) | null>(
  null,
);
