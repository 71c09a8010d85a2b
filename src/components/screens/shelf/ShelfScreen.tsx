import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useUndo } from '../../../state/changes/useUndo';
import { useDebounced } from '../../../state/forms/useDebounced';
import { useAppSelector, useMe } from '../../../state/hooks';
import { useArrangedShelf } from '../../../state/shelf/useArrangedShelf';
import { usePreferences } from '../../../state/shelf/usePreferences';
import { useShelf } from '../../../state/shelf/useShelf';
import { counted, numeral } from '../../../utils/contract/common/phrases';
import { OFFLINE } from '../../../utils/failure';
import { conditionsOf, NO_FILTER } from '../../../utils/shelf/filters';
import { BrowserNotices } from '../../ui/BrowserNotices';
import { Button, IconButton } from '../../ui/Button';
import { SearchField } from '../../ui/Field';
import { Row } from '../../ui/layout';
import { FailureNotice, Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Empty, Pending } from '../../ui/states';
import { Text } from '../../ui/Text';
import { type Done, UndoNotice } from '../../ui/UndoNotice';
import { useOnReturn } from '../../ui/useOnReturn';
import { ArrangeSheet } from './ArrangeSheet';
import { PrivacyToggle } from './PrivacyToggle';
import { SelectionBar } from './SelectionBar';
import { ShelfMenu } from './ShelfMenu';
import { ShelfSummary } from './ShelfSummary';
import { TapeList } from './TapeList';
import { useRevealAdded } from './useRevealAdded';
import { useSelection } from './useSelection';
import { AddButton, EmptyShelf } from './waysToAdd';

export function ShelfScreen(): ReactElement {
  const navigation = useNavigation();
  const shelf = useShelf();
  const { suspension_note } = useMe();
  const [preferences, prefer] = usePreferences();
  const online = useAppSelector((state) => state.session.online);
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState<'arrange' | 'menu'>();
  const selection = useSelection();
  const [done, setDone] = useState<Done>();
  const undo = useUndo();
  // The typed letter shows first, and the tapes follow. Not by useDeferredValue: FlashList changes its
  // layouts as it renders, and throws if that render is interrupted.
  const searched = useDebounced(query, 0);
  const { matches: shown, nearMisses, filteredOut } = useArrangedShelf(searched);
  useRevealAdded(query, () => setQuery(''));
  useOnReturn(shelf.refetch);

  const total = shelf.currentData?.length;
  const { layout } = preferences;
  const isFiltered = conditionsOf(preferences).length > 0;
  const selected =
    selection.ids && (shelf.currentData ?? shown).filter(({ id }) => selection.ids?.has(id));
  const inSight = selected
    ? [...shown, ...nearMisses].filter(({ id }) => selection.ids?.has(id)).length
    : 0;

  function showAll(): void {
    setQuery('');
    prefer(NO_FILTER);
  }
  function finishSelecting(outcome: Done): void {
    selection.end();
    setDone(outcome);
  }

  const noMatch = (
    <Empty
      title="No tapes match"
      text={`Nothing on your shelf fits this ${[searched && 'search', isFiltered && 'filter'].filter(Boolean).join(' and ')}.`}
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
              tone={isFiltered ? 'accentText' : 'text'}
              onPress={() => setSheet('arrange')}
            />
            <IconButton
              label={layout === 'grid' ? 'Show as list' : 'Show as grid'}
              icon={layout === 'grid' ? List : LayoutGrid}
              onPress={() => prefer({ layout: layout === 'grid' ? 'list' : 'grid' })}
            />
          </Row>
          <ShelfSummary shown={shown} isSearched={searched.trim() !== ''} />
        </>
      )}
      {suspension_note ? (
        <Notice kind="problem" text={`Your account is suspended: ${suspension_note}`}>
          <Text variant="small">
            Others cannot see you, and you cannot add, edit or restore anything. You can still read,
            export, block a collector, make your shelf private, and delete your tapes, reviews or
            account.
          </Text>
        </Notice>
      ) : null}
      <BrowserNotices />
      {done && <UndoNotice done={done} undo={undo} onChange={setDone} />}
      {filteredOut > 0 && (
        <Notice
          kind="warning"
          text={`Your filter hides ${counted(filteredOut, 'match', 'matches')}.`}
          action={{ label: 'Show', onPress: () => prefer(NO_FILTER) }}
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
      title={selected ? `${numeral(selected.length)} selected` : 'Shelf'}
      place="tab"
      width="wide"
      actions={
        selected ? (
          <Row gap={12}>
            <Button kind="quiet" label="All shown" onPress={() => selection.add(shown)} />
            <IconButton label="Stop selecting" icon={X} onPress={selection.end} />
          </Row>
        ) : (
          <>
            <PrivacyToggle />
            <IconButton label="More" icon={Ellipsis} onPress={() => setSheet('menu')} />
          </>
        )
      }
      footer={
        selected && (
          <SelectionBar
            selected={selected}
            unseen={selected.length - inSight}
            onDone={finishSelecting}
          />
        )
      }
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
            selection={selection}
            refresh={shelf.refetch}
            empty={total === undefined ? <Pending result={shelf} /> : noMatch}
          />
          {!selected && <AddButton />}
        </>
      )}
      {sheet === 'arrange' && <ArrangeSheet onClose={() => setSheet(undefined)} />}
      {sheet === 'menu' && (
        <ShelfMenu
          query={query}
          shownCount={shown.length}
          onSelect={() => selection.add([])}
          clearQuery={() => setQuery('')}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Screen>
  );
}
