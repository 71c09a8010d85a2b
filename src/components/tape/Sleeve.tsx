import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FONTS, PRINT } from '../ui/theme';

/** A ground, then four stripes: the colours of blank tapes. */
const SCHEMES = [
  ['#2E2936', '#F2C230', '#F08A24', '#DE4B2B', '#9C2149'],
  ['#182E50', '#7FD4E0', '#35A2C9', '#2A69B3', '#6A4BB0'],
  ['#E6DCC6', '#D8432E', '#F0902A', '#2F8F83', '#23405E'],
  ['#381A46', '#FFB347', '#FF6B5B', '#E0378B', '#7B34B5'],
  ['#12302B', '#EADF9A', '#A3C95B', '#3FA36C', '#1D7470'],
  ['#7E1C1C', '#F6E3B4', '#F2B03D', '#E8692A', '#22161A'],
  ['#B9BBC0', '#17141A', '#C9302C', '#F1EEE8', '#274C9B'],
  ['#2B2B31', '#E23B3B', '#F3C53A', '#38A860', '#2F72D0'],
  ['#D99A1E', '#FBF0D2', '#B4501E', '#6B2C1A', '#241612'],
  ['#1F3F8F', '#F4EFE6', '#FFC93C', '#F2622E', '#101A3D'],
];
const ANGLES = [152, 208, 138, 222, 166];

function stripesFor(title: string): string {
  let hash = 7;
  for (let at = 0; at < title.length; at++) hash = (hash * 31 + title.charCodeAt(at)) % 1_000_003;
  const [ground, ...stripes] = SCHEMES[hash % SCHEMES.length] as string[];
  const start = 44 + (hash % 7);
  const width = 6 + (hash % 3);
  const band = (color: string | undefined, from: number, to: number): string =>
    `${color} ${from + 0.4}%, ${color} ${to}%`;
  const bands = stripes.map((color, index) =>
    band(color, start + index * width, start + (index + 1) * width),
  );
  const angle = ANGLES[Math.floor(hash / SCHEMES.length) % ANGLES.length];
  const stops = [
    band(ground, 0, start),
    ...bands,
    band(ground, start + stripes.length * width, 100),
  ];
  return `linear-gradient(${angle}deg, ${stops.join(', ')})`;
}

const SMALLEST_LABELLED = 64;

/** A blank tape's sleeve, which fills its parent. Its colours follow from the title. */
export function Sleeve({ title, width }: { title: string; width: number }): ReactElement {
  const fontSize = Math.round(width / 9.5);
  const lineHeight = Math.round(fontSize * 1.2);
  return (
    <View style={[styles.sleeve, { backgroundImage: stripesFor(title), padding: width * 0.07 }]}>
      <View style={[styles.label, { padding: width * 0.05, minHeight: width * 0.3 }]}>
        {width >= SMALLEST_LABELLED && (
          <Text
            numberOfLines={3}
            allowFontScaling={false}
            style={[styles.title, { fontSize, lineHeight }]}
          >
            {title}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sleeve: { flex: 1 },
  label: { justifyContent: 'center', borderRadius: 2, backgroundColor: PRINT.paper },
  title: { fontFamily: FONTS.heavy, color: PRINT.ink, letterSpacing: -0.2 },
});
