import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {ScrollView, View} from 'react-native';
import {
  KeyboardController,
  type KeyboardEventData,
  KeyboardEvents,
} from 'react-native-keyboard-controller';

import FormScrollView from './FormScrollView';
import TextField from './TextField';
import type {FocusHandle} from './useDeferredFocus';

const VIEWPORT_HEIGHT = 600;
const FIELD_TOP = 900;
const KEYBOARD = {height: 300} as KeyboardEventData;

const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');

function focusInvalidField(fieldHeight: number): void {
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_ancestor, onSuccess) =>
      onSuccess(0, FIELD_TOP, 350, fieldHeight),
    );
  jest.mocked(KeyboardController.isVisible).mockReturnValue(false);
  const ref = createRef<FocusHandle>();
  render(
    <FormScrollView>
      <TextField ref={ref} multiline label="Text" error="Too long" />
    </FormScrollView>,
  );
  fireEvent(screen.getByLabelText('Text'), 'layout', {
    nativeEvent: {layout: {height: VIEWPORT_HEIGHT}},
  });
  act(() => ref.current?.focus());
}

test('a focused field that fits is scrolled to the top of the viewport', () => {
  focusInvalidField(400);

  expect(scrollTo).toHaveBeenLastCalledWith({y: 864});
});

test('a field taller than the viewport is scrolled to its error', () => {
  focusInvalidField(1000);

  expect(scrollTo).toHaveBeenLastCalledWith({y: 1312});
});

test('the error is scrolled above a keyboard that opens afterwards', () => {
  focusInvalidField(400);
  jest.mocked(KeyboardController.isVisible).mockReturnValue(true);
  jest.mocked(KeyboardController.state).mockReturnValue(KEYBOARD);

  jest
    .mocked(KeyboardEvents.addListener)
    .mock.calls.filter(([name]) => name === 'keyboardDidShow')
    .forEach(([, listener]) => listener(KEYBOARD));

  expect(scrollTo).toHaveBeenLastCalledWith({y: 1012});
});
