import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useAppDispatch } from '../../../state/hooks';
import { preferred } from '../../../state/shelf/preferences';
import { useShelf } from '../../../state/shelf/useShelf';
import type { Copy } from '../../../utils/contract/api/copy';
import { counted, numeral } from '../../../utils/contract/common/phrases';
import { NO_FILTER } from '../../../utils/shelf/filters';
import { type Bar, chartsOf, spentOn } from '../../../utils/shelf/statistics';
import { Row, Section, Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Empty, Loaded } from '../../ui/states';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { TARGET, themedStyles } from '../../ui/theme';

function Chart({ title, bars }: { title: string; bars: Bar[] }): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const most = Math.max(...bars.map(({ count }) => count));
  function open({ filter }: Bar): void {
    dispatch(preferred({ ...NO_FILTER, ...filter }));
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Shelf' }));
  }
  if (bars.length === 0) return null;
  return (
    <Section title={title}>
      <Stack gap={0}>
        {bars.map((bar) => (
          <Tappable
            key={bar.label}
            aria-label={`${bar.label}: ${counted(bar.count, 'tape')}`}
            onPress={() => open(bar)}
            style={styles.line}
          >
            <Text variant="small" numberOfLines={2} style={styles.label}>
              {bar.label}
            </Text>
            <Row fill>
              <View style={[styles.bar, { width: `${(75 * bar.count) / most}%` }]} />
              <Text variant="osd">{numeral(bar.count)}</Text>
            </Row>
          </Tappable>
        ))}
      </Stack>
    </Section>
  );
}

function Statistics({ copies }: { copies: Copy[] }): ReactElement {
  const charts = useMemo(() => chartsOf(copies), [copies]);
  if (copies.length === 0)
    return <Empty title="Nothing to count yet" text="Add a tape, and it shows here." />;
  const totals = {
    Tapes: numeral(copies.length),
    Films: numeral(new Set(copies.map(({ movie }) => movie.id)).size),
    Spent: spentOn(copies) ?? '—',
  };
  return (
    <>
      <Row wrap gap={28}>
        {Object.entries(totals).map(([label, value]) => (
          <Stack key={label} accessible gap={0}>
            <Text variant="number" tone="accentText">
              {value}
            </Text>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </Stack>
        ))}
      </Row>
      {Object.entries(charts).map(([title, bars]) => (
        <Chart key={title} title={title} bars={bars} />
      ))}
    </>
  );
}

export function StatisticsScreen(): ReactElement {
  return (
    <Screen title="Statistics">
      <Loaded result={useShelf()}>{(copies) => <Statistics copies={copies} />}</Loaded>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 10 },
  label: { width: '28%' },
  bar: { height: 22, minWidth: 3, borderRadius: 3, backgroundColor: colors.accent },
}));
