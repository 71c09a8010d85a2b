import type { ReactElement } from 'react';
import { editionsApi } from '../../../state/api/editions';
import { useMovie } from '../../../state/catalog/catalogHooks';
import type { Edition } from '../../../utils/contract/api/edition';
import { twinQueryFor } from '../../../utils/contract/api/moderation';
import { titleWithYear } from '../../../utils/text/tapeText';
import { EditionRow } from '../../tape/EditionRow';
import { Sheet } from '../../ui/sheets/Sheet';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/Text';

interface Props {
  edition: Edition;
  /** What choosing one does. */
  effect: string;
  onChoose: (original: Edition) => void;
  onClose: () => void;
}

const isApproved = ({ status }: Edition): boolean => status === 'approved';

/** Its twins first, then the film's other approved editions. */
export function DuplicateSheet({ edition, effect, onChoose, onClose }: Props): ReactElement {
  const twins =
    editionsApi
      .useSimilarEditionsQuery(twinQueryFor(edition))
      .currentData?.items.filter(isApproved) ?? [];
  return (
    <Sheet title="Duplicate of…" onClose={onClose}>
      <Text tone="muted">{effect}</Text>
      {twins.map((twin) => (
        <EditionRow
          key={twin.id}
          edition={twin}
          film={titleWithYear(twin.movie)}
          onPress={() => onChoose(twin)}
        />
      ))}
      <Loaded result={useMovie(edition.movie_id)}>
        {({ editions }) => {
          const others = editions.filter(
            (each) => isApproved(each) && ![edition, ...twins].some(({ id }) => id === each.id),
          );
          if (others.length + twins.length === 0)
            return (
              <Text>
                This film has no other approved edition. If its twin is pending, approve that first.
              </Text>
            );
          return others.map((other) => (
            <EditionRow key={other.id} edition={other} onPress={() => onChoose(other)} />
          ));
        }}
      </Loaded>
    </Sheet>
  );
}
