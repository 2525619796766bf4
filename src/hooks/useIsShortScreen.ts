import {useWindowDimensions} from 'react-native';

const MIN_TALL_SCREEN_HEIGHT = 700;

/** Whether the layout must save height, so that the text and buttons fit. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT;
}
