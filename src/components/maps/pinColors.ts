import {color} from '@/constant/theme';

/** Keyed by pin status. After a change, rebuild the pin sprites. */
export const PIN_COLORS = {
  verified: color.brand,
  open: color.open,
  uncertain: color['uncertain-pin'],
};
