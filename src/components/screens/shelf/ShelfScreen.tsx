import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { preferred } from '../../../state/preferences';
import { useArrangedShelf } from '../../../state/shelf/useArrangedShelf';
import { useShelf } from '../../../state/shelf/useShelf';
import { useDebounced } from '../../../state/useDebounced';
import { OFFLINE } from '../../../utils/failure';
import { counted, joined, numeral } from '../../../utils/contract/phrases';
import { Button, IconButton } from '../../ui/Button';
import { SearchField } from '../../ui/Field';
import { Row } from '../../ui/layout';
import { FailureNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Empty, Pending } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useOnReturn } from '../../ui/useOnReturn';
import { ArrangeSheet, orderName } from './ArrangeSheet';
import { PrivacyToggle } from './PrivacyToggle';
import { TapeList } from './TapeList';
import { useRevealAdded } from './useRevealAdded';
import { AddButton, EmptyShelf } from './waysToAdd';

export function ShelfScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const shelf = useShelf();
  const preferences = useAppSelector((state) => state.preferences);
  const online = useAppSelector((state) => state.session.online);
  const [query, setQuery] = useState('');
  const [isArranging, setArranging] = useState(false);
  // The typed letter shows first, and the tapes follow. Not by useDeferredValue: FlashList changes its
  // layouts as it renders, and throws if that render is interrupted.
  const searched = useDebounced(query, 0);
  const { matches: shown, nearMisses, filteredOut } = useArrangedShelf(searched);
  useRevealAdded(query, () => setQuery(''));
  useOnReturn(shelf.refetch);

  const total = shelf.currentData?.length;
  const { layout, formats } = preferences;
  const count =
    total === undefined
      ? 'Loading'
      : `${shown.length < total ? `${numeral(shown.length)} of ` : ''}${counted(total, 'tape')}`;

  function showAll(): void {
    setQuery('');
    dispatch(preferred({ formats: [] }));
  }

  const noMatch = (
    <Empty
      title="No tapes match"
      text={`Nothing on your shelf fits this ${[searched && 'search', formats.length > 0 && 'filter'].filter(Boolean).join(' and ')}.`}
    >
      <Button label="Show all" onPress={showAll} />
      {query !== '' && (
        <Button label="Search all films" onPress={() => navigation.navigate('Search', { query })} />
      )}
    </Empty>
  );
  const toolbar = (
    <>
      {total !== 0 && (
        <>
          <Row gap={0}>
            <SearchField label="Search your shelf" value={query} onChange={setQuery} />
            <IconButton
              label="Sort and filter"
              icon={SlidersHorizontal}
              tone={formats.length > 0 ? 'accentText' : 'text'}
              onPress={() => setArranging(true)}
            />
            <IconButton
              label={layout === 'grid' ? 'Show as list' : 'Show as grid'}
              icon={layout === 'grid' ? List : LayoutGrid}
              onPress={() => dispatch(preferred({ layout: layout === 'grid' ? 'list' : 'grid' }))}
            />
          </Row>
          <Text role="status" variant="osd" tone="muted" numberOfLines={1}>
            {joined(
              count,
              searched.trim() ? 'Best match first' : orderName(preferences),
              ...formats,
            )}
          </Text>
        </>
      )}
      {filteredOut > 0 && (
        <Notice
          kind="warning"
          text={`Your filter hides ${counted(filteredOut, 'match', 'matches')}.`}
          action={{ label: 'Show', onPress: () => dispatch(preferred({ formats: [] })) }}
        />
      )}
      {(total !== undefined || shown.length > 0) && (
        <FailureNotice
          error={online ? shelf.error : OFFLINE}
          retry={online ? shelf.refetch : undefined}
        />
      )}
    </>
  );

  return (
    <Screen
      fixed
      title="Shelf"
      place="tab"
      width="wide"
      actions={<PrivacyToggle />}
      toolbar={toolbar}
    >
      {total === 0 ? (
        <EmptyShelf />
      ) : (
        <>
          <TapeList
            copies={shown}
            nearMisses={nearMisses}
            layout={layout}
            arrangement={JSON.stringify([searched, preferences])}
            refresh={shelf.refetch}
            empty={total === undefined ? <Pending result={shelf} /> : noMatch}
          />
          <AddButton />
        </>
      )}
      {isArranging && <ArrangeSheet onClose={() => setArranging(false)} />}
    </Screen>
  );
}
