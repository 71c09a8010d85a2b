import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { counted } from '../../../utils/contract/common/phrases';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/sheets/Sheet';

interface Props {
  query: string;
  shownCount: number;
  onSelect: () => void;
  clearQuery: () => void;
  onClose: () => void;
}

export function ShelfMenu({
  query,
  shownCount,
  onSelect,
  clearQuery,
  onClose,
}: Props): ReactElement {
  const navigation = useNavigation();
  const entry = (title: string, act: () => void): ReactElement => (
    <ListRow
      title={title}
      onPress={() => {
        onClose();
        act();
      }}
    />
  );
  function openStatistics(): void {
    // A bar opens its tapes here, and a search would hide some of them.
    clearQuery();
    navigation.navigate('Statistics');
  }
  return (
    <Sheet title="Your collection" onClose={onClose}>
      <Stack gap={0}>
        {shownCount > 0 && entry('Select tapes', onSelect)}
        {shownCount > 0 &&
          entry(`Grade ${counted(shownCount, 'tape')}`, () =>
            navigation.navigate('GradingRun', { query }),
          )}
        {entry('Identify many', () => navigation.navigate('IdentifyMany'))}
        {entry('Want list', () => navigation.navigate('Wants'))}
        {entry('Statistics', openStatistics)}
        {entry('Recent changes', () => navigation.navigate('Changes'))}
        {entry('Recently deleted', () => navigation.navigate('Deleted'))}
        {entry('Import and export', () => navigation.navigate('Import'))}
      </Stack>
    </Sheet>
  );
}
