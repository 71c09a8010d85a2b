import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import { peopleApi } from '../../../state/api/people';
import { useDebounced } from '../../../state/forms/useDebounced';
import { LIMITS } from '../../../utils/contract/fields/limits';
import { SearchField } from '../../ui/Field';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { PersonRow } from './PersonRow';

export function PeopleScreen(): ReactElement {
  const [text, setText] = useState('');
  const query = useDebounced(text.trim().replace(/^@\s*/, '').slice(0, LIMITS.searchQuery.max));
  const result = peopleApi.usePeopleInfiniteQuery(query || skipToken);
  return (
    <Screen
      fixed
      title="Find collectors"
      toolbar={<SearchField autoFocus label="Search by username" value={text} onChange={setText} />}
    >
      {query ? (
        <PagedList
          result={result}
          keyOf={byId}
          row={(user) => <PersonRow user={user} />}
          empty={
            <Empty
              title="Nobody by that name"
              text="Usernames are matched from their first letter."
            />
          }
        />
      ) : (
        <Empty title="Who are you looking for?" text="Type the start of a username." />
      )}
    </Screen>
  );
}
