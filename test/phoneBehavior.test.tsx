import {focusManager} from '@tanstack/react-query';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {AccessibilityInfo, Keyboard} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import Toast from 'react-native-root-toast';

import AppText from '@/components/AppText';
import FieldError from '@/components/form/FieldError';
import {showToast} from '@/utils/showToast';

import {createTestApp, renderApp} from './support/renderApp';

describe('an open sheet', () => {
  async function openFilterSheet(): Promise<void> {
    renderApp(await createTestApp());
    fireEvent.press(await screen.findByRole('button', {name: /^Filters/}));
    await screen.findByRole('heading', {name: 'Filters'});
  }

  test('closes the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await openFilterSheet();

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('hides the screen behind it from screen readers', async () => {
    await openFilterSheet();

    expect(screen.queryByLabelText('Feed')).toBeNull();
  });

  test('returns the screen to screen readers when it closes', async () => {
    await openFilterSheet();

    fireEvent(screen.getByLabelText('Filters'), 'accessibilityEscape');

    expect(await screen.findByLabelText('Feed')).toBeVisible();
  });
});

test('a toast appears above a keyboard that is already open', () => {
  const show = jest.spyOn(Toast, 'show').mockImplementation();
  jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);
  jest
    .mocked(KeyboardController.state)
    .mockReturnValueOnce({height: 300} as ReturnType<
      typeof KeyboardController.state
    >);

  showToast('Code sent');

  expect(show.mock.calls[0]?.[1]?.position).toBeLessThan(-300);
});

test('a field error is announced when it appears', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  render(<FieldError message={undefined} />);

  screen.rerender(<FieldError message="Required" />);

  expect(announce).toHaveBeenLastCalledWith('Required');
});

test('live text sets the native live region', () => {
  render(<AppText aria-live="polite">Location found</AppText>);

  expect(screen.getByText('Location found')).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
});

test('a new activity connects although the last one ended in the background', async () => {
  const app = await createTestApp();
  focusManager.setFocused(false);

  renderApp(app);

  await waitFor(() => expect(app.adapters.device.sockets).toHaveLength(1));
});
