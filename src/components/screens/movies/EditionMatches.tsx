import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useOwnedOrWanted } from '../../../state/wants/useOwnedOrWanted';
import type { EditionWithMovie } from '../../../utils/contract/api/edition';
import { squeeze } from '../../../utils/contract/titles/fold';
import { uniqueBy } from '../../../utils/contract/common/groups';
import type { SearchPurpose } from '../../../utils/routes';
import { FoundEditionRow } from '../../tape/EditionRow';
import { Section, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';

const MOST_SHOWN = 3;

/** The distributors and editions that a search finds, apart from films. */
export function EditionMatches({
  query,
  editions,
  purpose,
}: {
  query: string;
  editions: EditionWithMovie[];
  purpose: SearchPurpose;
}): ReactElement | null {
  const navigation = useNavigation();
  const markOf = useOwnedOrWanted();
  if (editions.length === 0) return null;
  const names = editions
    .map(({ distributor }) => distributor)
    .filter((name) => squeeze(name).includes(squeeze(query)));
  return (
    <Section title="Editions">
      <Stack gap={0}>
        {uniqueBy(names, squeeze)
          .slice(0, MOST_SHOWN)
          .map((name) => (
            <ListRow
              key={name}
              title={`All from ${name}`}
              onPress={() => navigation.navigate('Distributor', { ...purpose, name })}
            />
          ))}
        {editions.slice(0, names.length > 0 ? MOST_SHOWN : undefined).map((edition) => (
          <FoundEditionRow
            key={edition.id}
            edition={edition}
            mark={markOf(edition)}
            purpose={purpose}
          />
        ))}
      </Stack>
    </Section>
  );
}
