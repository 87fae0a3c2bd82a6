const { radii, roles, sizes, space } = require('./src/theme/tokens');

const mapValues = (tokens, toCss) =>
  Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, toCss(value, name)]));

const inPixels = tokens => mapValues(tokens, value => `${value}px`);

/** The tokens replace Tailwind's own scales, so a class that is not a token does nothing. */
module.exports = {
  content: { relative: true, files: ['./src/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: mapValues(roles.light, (_, role) => `var(--${role})`),
    spacing: inPixels({ ...space, ...sizes }),
    borderRadius: inPixels(radii),
    // On a phone NativeWind also reads `border-hairline` as a width, which would box in every row.
    extend: { borderWidth: { hairline: undefined } },
  },
};
