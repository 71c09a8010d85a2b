import { type ReactElement, useMemo } from 'react';
import { ScrollView } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { useShelf } from '../../../state/shelf/useShelf';
import { usePreferences } from '../../../state/shelf/usePreferences';
import type { Copy } from '../../../utils/contract/api/copy';
import { counted, joined, numeral } from '../../../utils/contract/common/phrases';
import { conditionsOf } from '../../../utils/shelf/filters';
import { orderName } from '../../../utils/shelf/sorts';
import { spentOn } from '../../../utils/shelf/statistics';
import { Chip } from '../../ui/choices';
import { Row } from '../../ui/layout';
import { LiveText } from '../../ui/LiveText';

/** How many tapes show, what they cost, and what narrows them. */
export function ShelfSummary({
  shown,
  isSearched,
}: {
  shown: Copy[];
  isSearched: boolean;
}): ReactElement {
  const [preferences, prefer] = usePreferences();
  const total = useShelf().currentData?.length;
  const spent = useMemo(() => spentOn(shown), [shown]);
  const conditions = conditionsOf(preferences);
  const progress = useAppSelector(({ shelf: { copies, arriving } }) =>
    arriving?.total ? `Loading ${numeral(copies.length)} of ${numeral(arriving.total)}` : 'Loading',
  );
  const count =
    total === undefined
      ? progress
      : `${shown.length < total ? `${numeral(shown.length)} of ` : ''}${counted(total, 'tape')}`;
  return (
    <>
      <LiveText variant="osd" tone="muted" numberOfLines={1}>
        {joined(
          count,
          total && spent && `Paid ${spent}`,
          isSearched ? 'Best match first' : orderName(preferences.sort, preferences.reversed),
        )}
      </LiveText>
      {conditions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        >
          <Row>
            {conditions.map(({ label, about, removal }) => (
              <Chip key={about + label} checked label={label} onPress={() => prefer(removal)} />
            ))}
          </Row>
        </ScrollView>
      )}
    </>
  );
}
