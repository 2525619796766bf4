import {Platform} from 'react-native';

import type {Notice} from '@/api/generated/api';

export type ContactMethod = 'call' | 'message' | 'email';

/** Parentheses would end the label of a `geo:` link. */
const encodeText = (text: string): string =>
  encodeURIComponent(text).replace(/\(/g, '%28').replace(/\)/g, '%29');

/** `address` cannot add a dial code, a recipient or a header to the link. */
export function createContactUrl(
  method: ContactMethod,
  address: string,
  subject: string,
): string {
  if (method === 'email') {
    const recipient = address.split('@').map(encodeText).join('@');
    return `mailto:${recipient}?subject=${encodeText(subject)}`;
  }
  const scheme = method === 'call' ? 'tel' : 'sms';
  return `${scheme}:+${address.replace(/\D/g, '')}`;
}

/** A link to the phone's own maps app. */
export function createMapsUrl({lat, lng, title, businessName}: Notice): string {
  const position = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  const label = encodeText(businessName ?? title);
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${position}&q=${label}`
    : `geo:${position}?q=${position}(${label})`;
}
