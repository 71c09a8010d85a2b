import { type ReactElement, useState } from 'react';
import { copiesApi } from '../../../state/api/copies';
import { useChangeMany } from '../../../state/changes/useChangeMany';
import { useShelf } from '../../../state/shelf/useShelf';
import type { FittingEditions } from '../../../utils/contract/api/bulk';
import type { Copy } from '../../../utils/contract/api/copy';
import { counted, joined } from '../../../utils/contract/common/phrases';
import { LIMITS } from '../../../utils/contract/fields/limits';
import type { Details } from '../../../utils/contract/tapes/editionDetails';
import { detailsOfCopy, disagree, disagreements } from '../../../utils/contract/tapes/sameEdition';
import { onePage } from '../../../utils/loadable';
import { detailsSummary, titleWithYear } from '../../../utils/text/tapeText';
import { labelOf, textOf } from '../../tape/Comparison';
import { EditionRow } from '../../tape/EditionRow';
import { PagedList } from '../../ui/PagedList';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/Text';
import type { Done } from '../../ui/UndoNotice';
import { IdentifyFrame } from './IdentifyFrame';
import { useBatches } from './useBatches';

interface Props {
  fits: (FittingEditions & { copy: Copy })[];
  tabs: ReactElement;
  onDone: (done: Done) => void;
}

const differenceText = (own: Details, edition: Details): string =>
  joined(...disagreements(own, edition).map((name) => `${labelOf(name)}: ${textOf(own, name)}`));

/** Unidentified copies that fit a catalog edition. Only the sure ones start as chosen. */
export function FittingList({ fits, tabs, onDone }: Props): ReactElement {
  const shelf = useShelf();
  const [picked, setPicked] = useState<Record<string, string | null>>({});
  function editionFor({ copy_id, editions, is_sure }: FittingEditions): string | null | undefined {
    if (copy_id in picked) return picked[copy_id];
    return is_sure ? editions[0]?.id : null;
  }
  const chosen = fits.flatMap((fit) => {
    const edition_id = editionFor(fit);
    return edition_id ? { id: fit.copy_id, edition_id } : [];
  });
  const identifyMany = useChangeMany(copiesApi.useIdentifyManyMutation()[0]);
  const identify = useBatches(
    chosen,
    LIMITS.change.moves,
    onDone,
    (count) => `Identified ${counted(count, 'tape')}.`,
    (copies) => identifyMany({ copies }),
  );

  return (
    <IdentifyFrame
      tabs={tabs}
      submit={
        chosen.length > 0 && {
          label: `Identify ${counted(chosen.length, 'tape')}`,
          action: identify,
        }
      }
    >
      <PagedList
        result={{
          ...shelf,
          currentData: onePage(
            fits.flatMap((fit) => fit.editions.map((edition) => ({ fit, edition }))),
          ),
        }}
        keyOf={({ fit, edition }) => fit.copy_id + edition.id}
        empty={
          <Empty
            title="None fits yet"
            text="A tape shows here once the catalog has an edition with its barcode or catalog number."
          />
        }
        row={({ fit, edition }) => {
          const checked = editionFor(fit) === edition.id;
          const own = detailsOfCopy(fit.copy);
          return (
            <EditionRow
              edition={edition}
              film={titleWithYear(edition.movie)}
              checked={checked}
              onPress={() => setPicked({ ...picked, [fit.copy_id]: checked ? null : edition.id })}
            >
              <Text variant="caption" tone="muted">
                Yours:{' '}
                {joined(fit.copy.movie.title, detailsSummary(own), own.catalog_number, own.barcode)}
              </Text>
              {disagree(own, edition) && (
                <Text variant="caption" tone="accentText">
                  Yours differs: {differenceText(own, edition)}
                </Text>
              )}
            </EditionRow>
          );
        }}
      />
    </IdentifyFrame>
  );
}
