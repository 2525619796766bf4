import tokens from './tokens.json';

/** The same tokens feed tailwind.config.js; use these where a class cannot. */
export const {color, font, radius} = tokens;

export type ColorName = keyof typeof color;

export const floatingShadow = {
  boxShadow: '0px 2px 10px rgba(21, 23, 31, 0.16)',
} as const;
