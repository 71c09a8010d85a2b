import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useShelf } from '../../../state/shelf/useShelf';
import type { Copy } from '../../../utils/contract/api/copy';
import { LIMITS } from '../../../utils/contract/fields/limits';
import { TOP_TEN_FULL } from '../../../utils/contract/api/topTen';
import { searchShelf } from '../../../utils/shelf/search';
import { sortCopies } from '../../../utils/shelf/sorts';
import { NearMisses } from '../../tape/NearMisses';
import { TapeRow } from '../../tape/TapeRow';
import { Button } from '../../ui/Button';
import { SearchField } from '../../ui/Field';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { byId, PagedList } from '../../ui/PagedList';
import { Sheet } from '../../ui/sheets/Sheet';
import { Empty } from '../../ui/states';
import { GUTTER } from '../../ui/theme';

interface Props {
  chosen: string[];
  onChange: (ids: string[]) => void;
  onClose: () => void;
}

export function PickerSheet({ chosen, onChange, onClose }: Props): ReactElement {
  const shelf = useShelf();
  const [query, setQuery] = useState('');
  const [wasBlocked, setBlocked] = useState(false);
  const sorted = useMemo(
    () => shelf.currentData && sortCopies(shelf.currentData, 'title', false),
    [shelf.currentData],
  );
  const found = useMemo(() => sorted && searchShelf(sorted, query), [sorted, query]);

  function toggle({ id }: Copy): void {
    const next = chosen.includes(id) ? chosen.filter((each) => each !== id) : [...chosen, id];
    setBlocked(next.length > LIMITS.topTen);
    if (next.length <= LIMITS.topTen) onChange(next);
  }
  return (
    <Sheet
      fixed
      title={`Choose tapes: ${chosen.length} of ${LIMITS.topTen}`}
      onClose={onClose}
      footer={
        <>
          {wasBlocked && <Notice kind="problem" text={TOP_TEN_FULL} />}
          <Button kind="primary" label="Done" onPress={onClose} />
        </>
      }
    >
      <Row style={styles.search}>
        <SearchField label="Search your shelf" value={query} onChange={setQuery} />
      </Row>
      <PagedList
        result={{
          ...shelf,
          currentData: found && { pages: [{ items: found.matches }] },
        }}
        keyOf={byId}
        row={(copy) => (
          <TapeRow
            copy={copy}
            onOpen={toggle}
            mark={
              chosen.includes(copy.id)
                ? `Number ${chosen.indexOf(copy.id) + 1} in your Top 10`
                : undefined
            }
          />
        )}
        footer={<NearMisses copies={found?.nearMisses ?? []} onOpen={toggle} />}
        empty={
          <Empty
            title="No tapes found"
            text="Your Top 10 is chosen from the tapes on your shelf."
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: GUTTER } });
