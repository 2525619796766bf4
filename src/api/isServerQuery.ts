import type {Query} from '@tanstack/react-query';

/** A key that starts with `device` caches device state, which belongs to no account. */
export function isServerQuery({queryKey}: Query): boolean {
  return queryKey[0] !== 'device';
}
