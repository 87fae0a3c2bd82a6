import { roles } from '../src/theme/tokens';

/** Each ground, with the tones of text that stand on it. */
const TEXT_ON = {
  page: ['ink', 'soft-ink', 'accent', 'wrong', 'fading'],
  raised: ['ink', 'soft-ink', 'accent', 'wrong'],
  sunken: ['ink', 'soft-ink'],
  accent: ['on-accent'],
  'accent-pressed': ['on-accent'],
  'accent-tint': ['accent', 'ink', 'soft-ink'],
  'wrong-tint': ['wrong'],
  'fading-tint': ['fading'],
  bar: ['on-bar'],
  ink: ['page'],
};

/** WCAG 2's relative luminance. */
function luminance(hex) {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), 'hex')]
    .map(byte => byte / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const pairs = Object.entries(TEXT_ON).flatMap(([ground, tones]) =>
  tones.map(tone => [tone, ground]),
);

describe.each(Object.entries(roles))('in the %s theme', (_name, colors) => {
  test.each(pairs)('%s on %s has a contrast of at least 4.5', (tone, ground) => {
    const [darker, lighter] = [colors[tone], colors[ground]].map(luminance).sort((a, b) => a - b);
    expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
  });
});
