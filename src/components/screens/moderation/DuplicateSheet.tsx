import type { ReactElement } from 'react';
import { useMovie } from '../../../state/catalogHooks';
import type { Edition } from '../../../utils/contract/edition';
import type { EditionReview } from '../../../utils/contract/moderation';
import { titleWithYear } from '../../../utils/text/tapeText';
import { EditionRow } from '../../tape/EditionRow';
import { Sheet } from '../../ui/Sheet';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/Text';

interface Props {
  edition: EditionReview;
  onChoose: (original: Edition) => void;
  onClose: () => void;
}

const isApproved = ({ status }: Edition): boolean => status === 'approved';

/** Its twins first, then the film's other approved editions. */
export function DuplicateSheet({ edition, onChoose, onClose }: Props): ReactElement {
  const twins = edition.twins.filter(isApproved);
  return (
    <Sheet title="Duplicate of…" onClose={onClose}>
      <Text tone="muted">
        Choosing one rejects the submission. Its owner can then move their copies across in one tap.
      </Text>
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
            (each) => isApproved(each) && !twins.some(({ id }) => id === each.id),
          );
          if (others.length + twins.length === 0)
            return (
              <Text>
                This film has no approved edition yet. If its twin is pending, approve that first.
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
