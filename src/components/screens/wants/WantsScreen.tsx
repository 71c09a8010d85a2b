import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useWantList } from '../../../state/wants/useWants';
import type { Want } from '../../../utils/contract/api/want';
import { onePage } from '../../../utils/loadable';
import { searchWants } from '../../../utils/shelf/wanted';
import { WantRow } from '../../tape/Wants';
import { Button } from '../../ui/Button';
import { SearchField } from '../../ui/Field';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';

export function WantsScreen(): ReactElement {
  const navigation = useNavigation();
  const wants = useWantList();
  const [query, setQuery] = useState('');
  const found = useMemo(
    () => wants.currentData && searchWants(wants.currentData, query),
    [wants.currentData, query],
  );
  return (
    <Screen
      fixed
      title="Want list"
      toolbar={
        !!wants.currentData?.length && (
          <SearchField label="Search your want list" value={query} onChange={setQuery} />
        )
      }
      footer={
        <Button
          kind="primary"
          label="Find a film to want"
          onPress={() => navigation.navigate('Search', { query })}
        />
      }
    >
      <PagedList
        result={{ ...wants, currentData: onePage(found) }}
        keyOf={byId}
        row={(want: Want) => <WantRow want={want} />}
        empty={
          query ? (
            <Empty title="No wants match" />
          ) : (
            <Empty
              title="Nothing wanted yet"
              text="Open a film or an edition, and choose Want. A scan in a shop then tells you."
            />
          )
        }
      />
    </Screen>
  );
}
