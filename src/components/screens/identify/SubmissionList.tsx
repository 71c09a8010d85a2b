import { type ReactElement, useState } from 'react';
import { copiesApi } from '../../../state/api/copies';
import { useShelf } from '../../../state/shelf/useShelf';
import type { Copy } from '../../../utils/contract/api/copy';
import { LIMITS } from '../../../utils/contract/fields/limits';
import { counted, joined } from '../../../utils/contract/common/phrases';
import type { Submission } from '../../../utils/contract/tapes/sameEdition';
import { onePage } from '../../../utils/loadable';
import { titleWithYear } from '../../../utils/text/tapeText';
import { toggled } from '../../../utils/toggled';
import { fieldsOf, labelOf, textOf } from '../../tape/Comparison';
import { ListRow } from '../../ui/ListRow';
import { useOverlays } from '../../ui/Overlays';
import { PagedList } from '../../ui/PagedList';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { IdentifyFrame } from './IdentifyFrame';

interface Props {
  submissions: Submission<Copy>[];
  tabs: ReactElement;
}

const keyOf = ({ copies }: Submission<Copy>): string => copies[0].id;

/** The editions that unidentified copies describe, for one look before they go to the moderators. */
export function SubmissionList({ submissions, tabs }: Props): ReactElement {
  const { toast } = useOverlays();
  const shelf = useShelf();
  const [unchecked, setUnchecked] = useState(new Set<string>());
  const chosen = submissions.filter((each) => !unchecked.has(keyOf(each)));
  const [submitEditions] = copiesApi.useSubmitEditionsMutation();
  const submit = useAction(async () => {
    let count = 0;
    try {
      for (let start = 0; start < chosen.length; start += LIMITS.editionsAtOnce) {
        const some = chosen
          .slice(start, start + LIMITS.editionsAtOnce)
          .flatMap(({ copies }) => copies);
        count += (await submitEditions(some.map(({ id }) => id)).unwrap()).count;
      }
    } finally {
      await shelf.refetch();
    }
    toast(`${counted(count, 'edition is', 'editions are')} waiting for a moderator`);
  }, true);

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
