import { type ReactElement, useState } from 'react';
import { peopleApi } from '../../../state/api/people';
import { useMe } from '../../../state/hooks';
import { useDebounced } from '../../../state/forms/useDebounced';
import { LIMITS } from '../../../utils/contract/fields/limits';
import type { ScreenProps } from '../../../utils/routes';
import { ON_WANT_LIST } from '../../../utils/shelf/wanted';
import { TapeCard, useTapeGrid } from '../../tape/TapeCard';
import { Chip } from '../../ui/choices';
import { SearchField } from '../../ui/Field';
import { Row } from '../../ui/layout';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { useOpenCopy } from './useOpenCopy';

export function TheirShelfScreen({ route: { params } }: ScreenProps<'TheirShelf'>): ReactElement {
  const name = peopleApi.useProfileQuery(params.userId).currentData?.username;
  const [text, setText] = useState('');
  const [for_trade, setForTrade] = useState(false);
  const [wanted, setWanted] = useState(false);
  const q = useDebounced(text.trim().slice(0, LIMITS.searchQuery.max));
  const shelf = peopleApi.useShelfOfInfiniteQuery({ id: params.userId, q, for_trade, wanted });
  const { columns, width } = useTapeGrid('wide');
  const open = useOpenCopy(params.userId === useMe().id);
  return (
    <Screen
      fixed
      width="wide"
      title={name ? `${name}’s shelf` : 'Shelf'}
      toolbar={
        <>
          <SearchField label="Title or distributor" value={text} onChange={setText} />
          <Row wrap>
            <Chip label="For trade" checked={for_trade} onPress={() => setForTrade(!for_trade)} />
            <Chip label={ON_WANT_LIST} checked={wanted} onPress={() => setWanted(!wanted)} />
          </Row>
        </>
      }
    >
      <PagedList
        result={shelf}
        keyOf={byId}
        columns={columns}
        row={(copy) => <TapeCard copy={copy} width={width} onOpen={open} />}
        empty={<Empty title="No tapes match" />}
      />
    </Screen>
  );
}
