import type { ReactElement } from 'react';
import { editionsApi } from '../../../state/api/editions';
import { useOwnedOrWanted } from '../../../state/wants/useOwnedOrWanted';
import { numeral } from '../../../utils/contract/common/phrases';
import type { ScreenProps } from '../../../utils/routes';
import { FoundEditionRow } from '../../tape/EditionRow';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/Text';

export function DistributorScreen({ route: { params } }: ScreenProps<'Distributor'>): ReactElement {
  const { name, ...purpose } = params;
  const result = editionsApi.useSearchEditionsInfiniteQuery({ distributor: name });
  const markOf = useOwnedOrWanted();
  const counts = result.currentData?.pages[0];
  return (
    <Screen
      fixed
      title={name}
      toolbar={
        counts && (
          <Text variant="osd" tone="muted">
            You own {numeral(counts.owned)} of {numeral(counts.total)}
          </Text>
        )
      }
    >
      <PagedList
        result={result}
        keyOf={byId}
        row={(edition) => (
          <FoundEditionRow edition={edition} mark={markOf(edition)} purpose={purpose} />
        )}
        empty={<Empty title="No approved editions yet" />}
      />
    </Screen>
  );
}
