import { expect, test, vi } from 'vitest';
import { PALETTES } from '../../src/components/ui/theme';

vi.mock('react-native', () => import('react-native-web'));

function luminance(hex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

test.each(Object.entries(PALETTES))('text has a contrast of 4.5 in the %s theme', (_, colors) => {
  const pairs = [
    ['onAccent', 'accent'],
    ['text', 'accentGlow'],
  ];
  for (const ground of ['ground', 'surface', 'raised', 'accentWash', 'dangerWash']) {
    for (const ink of ['text', 'muted', 'accentText', 'danger', 'good']) pairs.push([ink, ground]);
  }
  for (const pair of pairs) {
    const [a, b] = pair.map((name) => luminance(colors[name]));
    expect(Math.max(a / b, b / a), pair.join(' on ')).toBeGreaterThanOrEqual(4.5);
  }
});
