import {useAtomValue} from 'jotai';
import {useEffect, useEffectEvent} from 'react';

import type {ServerMessage} from '@/api/generated/api';

import {realtimeClientAtom} from './atoms';

type MessageOfType<Type> = Extract<ServerMessage, {type: Type}>;

/** Calls the latest `handler` for each server message of `type`. */
export function useRealtimeEvent<Type extends ServerMessage['type']>(
  type: Type,
  handler: (message: MessageOfType<Type>) => void,
): void {
  const client = useAtomValue(realtimeClientAtom);
  const handleMessage = useEffectEvent((message: ServerMessage): void => {
    if (message.type === type) {
      handler(message as MessageOfType<Type>);
    }
  });
  useEffect(
    () => client.addListener(message => handleMessage(message)),
    [client],
  );
}
