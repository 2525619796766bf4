import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import type {ServerMessage} from '@/api/generated/api';

import type {TestApp} from './renderApp';
import {TAB_ROLE} from './tabRole';

type Method = 'post' | 'put' | 'patch' | 'delete';

/** Waits until the control is enabled. */
export async function pressControl(
  role: 'button' | 'radio' | 'checkbox',
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole(TAB_ROLE, {name}));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** The parsed JSON bodies that the app sent to `url`, oldest first. */
export function listRequestBodies(
  {server}: TestApp,
  method: Method,
  url: string,
): unknown[] {
  return server.history[method]
    .filter(request => request.url === url)
    .map((request): unknown => JSON.parse(request.data as string));
}

export function listRequestUrls(
  {server}: TestApp,
  method: Method,
): (string | undefined)[] {
  return server.history[method].map(request => request.url);
}

export async function receiveMessage(
  {adapters}: TestApp,
  message: ServerMessage,
): Promise<void> {
  await waitFor(() => expect(adapters.device.sockets).not.toHaveLength(0));
  act(() => adapters.device.sockets.at(-1)?.receiveMessage(message));
}
