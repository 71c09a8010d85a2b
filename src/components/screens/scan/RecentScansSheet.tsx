import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { scansReplaced } from '../../../state/scan/recentScans';
import { uncheckedText, useShelf } from '../../../state/shelf/useShelf';
import { timeAgo } from '../../../utils/dates';
import { copiesWithBarcode } from '../../../utils/shelf/ownership';
import { joined } from '../../../utils/contract/common/phrases';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/sheets/Sheet';

interface Props {
  onCode: (code: string) => void;
  onClose: () => void;
}

export function RecentScansSheet({ onCode, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const scans = useAppSelector((state) => state.recentScans);
  const shelf = useShelf();

  function standingOf(code: string): string {
    if (!shelf.currentData) return uncheckedText(shelf);
    const [owned] = copiesWithBarcode(shelf.currentData, code);
    return owned ? `On your shelf: ${owned.movie.title}` : 'Not on your shelf';
  }
  function clear(): void {
    dispatch(scansReplaced([]));
    onClose();
  }
  return (
    <Sheet title="Recent scans" onClose={onClose}>
      <Stack gap={0}>
        {scans.map(({ code, at }) => (
          <ListRow
            key={code}
            title={code}
            detail={joined(standingOf(code), timeAgo(at))}
            onPress={() => {
              onClose();
              onCode(code);
            }}
          />
        ))}
      </Stack>
      <Button kind="quiet" label="Clear this list" onPress={clear} />
    </Sheet>
  );
}
