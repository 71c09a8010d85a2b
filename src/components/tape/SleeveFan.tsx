import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Poster } from './Poster';

const TAPES = [
  { title: 'Be kind', turn: '-9deg', x: -88, y: 14 },
  { title: 'Rewind', turn: '9deg', x: 88, y: 14 },
  { title: 'T-120', turn: '0deg', x: 0, y: 0 },
];

/** Three blank tapes, fanned out: the picture for a place with no tapes in it. */
export function SleeveFan(): ReactElement {
  return (
    <View style={styles.fan}>
      {TAPES.map(({ title, turn, x, y }) => (
        <View
          key={title}
          style={[
            styles.tape,
            { transform: [{ translateX: x }, { translateY: y }, { rotate: turn }] },
          ]}
        >
          <Poster movie={{ title, poster_path: null }} width={92} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { height: 172, width: 240, alignItems: 'center', alignSelf: 'center' },
  tape: { position: 'absolute', borderRadius: 4, boxShadow: '0 4px 14px rgba(0, 0, 0, 0.45)' },
});
