import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Copy } from '../../../utils/contract/api/copy';
import { copySummary } from '../../../utils/text/tapeText';
import { GradeBadge } from '../../tape/GradeBadge';
import { Poster } from '../../tape/Poster';
import { Row, Stack } from '../../ui/layout';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { GUTTER, PRINT, RADIUS, themedStyles, WIDTHS } from '../../ui/theme';

const PADDING = 14;
const GAP = 10;

interface Props {
  copies: Copy[];
  onOpen: (copy: Copy) => void;
}

/** A shop's chart wall: number one large, and the other nine in three rows beneath it. */
export function TopTenDisplay({ copies: [first, ...rest], onOpen }: Props): ReactElement {
  const styles = useStyles();
  const room = Math.min(useWindowDimensions().width, WIDTHS.reading) - 2 * (GUTTER + PADDING + 1);
  const columns = room > 480 ? 5 : 3;
  const width = Math.floor((room - GAP * (columns - 1)) / columns);
  return (
    <Stack gap={PADDING} style={styles.wall}>
      {first && (
        <Tappable testID="ranked" onPress={() => onOpen(first)} style={styles.first}>
          <Poster movie={first.movie} width={Math.round(width * 1.3)} />
          <Stack fill gap={6} style={styles.firstText}>
            <Text variant="number" tone="accentText" allowFontScaling={false} style={styles.one}>
              No.1
            </Text>
            <Text variant="title" numberOfLines={3}>
              {first.movie.title}
            </Text>
            <Text variant="small" tone="muted">
              {copySummary(first)}
            </Text>
            <GradeBadge grade={first.overall_grade} mold={first.mold} />
          </Stack>
        </Tappable>
      )}
      {rest.length > 0 && (
        <Row wrap gap={GAP}>
          {rest.map((copy, index) => (
            <Tappable key={copy.id} testID="ranked" onPress={() => onOpen(copy)}>
              <Poster standsAlone movie={copy.movie} width={width} />
              <View style={styles.tab}>
                <Text variant="number" allowFontScaling={false} style={styles.rank}>
                  {index + 2}
                </Text>
              </View>
            </Tappable>
          ))}
        </Row>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  wall: {
    padding: PADDING,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  first: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  firstText: { alignItems: 'flex-start' },
  one: { fontSize: 64, lineHeight: 60 },
  tab: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    paddingHorizontal: 9,
    borderTopRightRadius: RADIUS,
    borderBottomLeftRadius: 4,
    backgroundColor: PRINT.ink,
  },
  rank: { color: PRINT.amber },
}));
