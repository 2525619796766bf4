const {color, font, radius} = require('./src/constant/tokens.json');

const mapValues = (object, transform) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value)]),
  );

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: color,
    fontFamily: mapValues(font, family => [family]),
    // Each weight is its own family, so `font-bold` must not also set a weight.
    fontWeight: {},
    extend: {borderRadius: mapValues(radius, points => `${points}px`)},
  },
};
