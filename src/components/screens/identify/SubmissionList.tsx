import { type ReactElement, useState } from 'react';
import { copiesApi } from '../../../state/api/copies';
import { useChangeMany } from '../../../state/changes/useChangeMany';
import { useShelf } from '../../../state/shelf/useShelf';
import type { Copy } from '../../../utils/contract/api/copy';
import { counted, joined } from '../../../utils/contract/common/phrases';
import { LIMITS } from '../../../utils/contract/fields/limits';
import type { Submission } from '../../../utils/contract/tapes/sameEdition';
import { onePage } from '../../../utils/loadable';
import { titleWithYear } from '../../../utils/text/tapeText';
import { toggled } from '../../../utils/toggled';
import { fieldsOf, labelOf, textOf } from '../../tape/Comparison';
import { ListRow } from '../../ui/ListRow';
import { PagedList } from '../../ui/PagedList';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/Text';
import type { Done } from '../../ui/UndoNotice';
import { IdentifyFrame } from './IdentifyFrame';
import { useBatches } from './useBatches';

interface Props {
  submissions: Submission<Copy>[];
  /** Copies that share a number with a catalog edition. They start unticked. */
  doubtful: string[];
  tabs: ReactElement;
  onDone: (done: Done) => void;
}

const keyOf = ({ copies }: Submission<Copy>): string => copies[0].id;

/** The editions that unidentified copies describe, for one look before they go to the moderators. */
export function SubmissionList({ submissions, doubtful, tabs, onDone }: Props): ReactElement {
  const shelf = useShelf();
  const [unchecked, setUnchecked] = useState(() => new Set(doubtful));
  const chosen = submissions.filter((each) => !unchecked.has(keyOf(each)));
  const submitEditions = useChangeMany(copiesApi.useSubmitEditionsMutation()[0]);
  const submit = useBatches(
    chosen,
    LIMITS.editionsAtOnce,
    onDone,
    (count) => `${counted(count, 'edition is', 'editions are')} waiting for a moderator.`,
    (some) =>
      submitEditions({ copy_ids: some.flatMap(({ copies }) => copies.map(({ id }) => id)) }),
  );

  return (
    <IdentifyFrame
      tabs={tabs}
      submit={
        chosen.length > 0 && {
          label: `Submit ${counted(chosen.length, 'edition')}`,
          action: submit,
        }
      }
    >
      <PagedList
        result={{ ...shelf, currentData: onePage(submissions) }}
        keyOf={keyOf}
        header={
          submissions.length > 0 && (
            <Text variant="small" tone="muted">
              Check each against its box. Once a moderator approves it, everybody sees these
              details.
            </Text>
          )
        }
        empty={
          <Empty
            title="Nothing to submit"
            text="A tape shows here if it has no edition, but has a distributor, barcode or catalog number."
          />
        }
        row={(submission: Submission<Copy>) => {
          const { details, copies } = submission;
          const lines = fieldsOf(details).map(
            (name) => `${labelOf(name)}: ${textOf(details, name)}`,
          );
          return (
            <ListRow
              title={joined(
                titleWithYear(copies[0].movie),
                copies.length > 1 && `${copies.length} copies`,
              )}
              checked={!unchecked.has(keyOf(submission))}
              onPress={() => setUnchecked(toggled(unchecked, keyOf(submission)))}
            >
              <Text variant="small" tone="muted">
                {joined(...lines)}
              </Text>
            </ListRow>
          );
        }}
      />
    </IdentifyFrame>
  );
}
