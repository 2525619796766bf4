import {Platform} from 'react-native';

/** Touchable exposes a tab as a button on iOS. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
