import {BackHandler} from 'react-native';

import {nativeBackButton} from './backButton';

it('calls the listener and consumes the press', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  nativeBackButton.subscribe(listener);
  const handlePress = addEventListener.mock.lastCall?.[1] as () => boolean;

  const isConsumed = handlePress();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(isConsumed).toBe(true);
});
