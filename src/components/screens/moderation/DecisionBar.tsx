import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { useAppSelector, useMe } from '../../../state/hooks';
import type { UserRef } from '../../../utils/contract/api/account';
import { API_LEVEL } from '../../../utils/contract/api/apiLevel';
import type { EditionStanding } from '../../../utils/contract/api/edition';
import { rejectionNote } from '../../../utils/contract/api/moderation';
import { UPDATE_APP } from '../../../utils/versions/updateAdvice';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/choices';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/layout';
import { FailureNotice, Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/sheets/Sheet';
import { OWN_ITEM } from './Contributor';
import type { Decide } from './useDecision';

const noteForm = z.object({ note: rejectionNote });

interface Props {
  status: EditionStanding;
  author: UserRef | null;
  decide: Decide;
  /** Common reasons: a short name, and the note that it writes. */
  reasons: Record<string, string>;
  /** Further ways to reject. */
  children?: ReactNode;
}

export function DecisionBar({ status, author, decide, reasons, children }: Props): ReactElement {
  const me = useMe();
  const isAppBehind = useAppSelector(({ session }) => (session.serverLevel ?? 0) > API_LEVEL);
  const [isRejecting, setRejecting] = useState(false);
  const form = useForm({ resolver: zodResolver(noteForm), defaultValues: { note: '' } });
  if (status !== 'pending') return <Notice text={`This has already been ${status}.`} />;
  if (author?.id === me.id) return <Notice kind="warning" text={OWN_ITEM} />;
  // A decision must apply to what the moderator read.
  if (isAppBehind)
    return (
      <Notice
        kind="warning"
        text={`Some details may be missing here, so you cannot decide yet. ${UPDATE_APP}`}
      />
    );

  const reject = form.handleSubmit(({ note }) => {
    setRejecting(false);
    decide.run({ action: 'reject', note });
  });
  return (
    <>
      <FailureNotice error={decide.failure} />
      {children}
      <Row>
        <Button fill kind="danger" label="Reject" onPress={() => setRejecting(true)} />
        <Button
          fill
          kind="primary"
          label="Approve"
          busy={decide.busy}
          onPress={() => decide.run({ action: 'approve' })}
        />
      </Row>
      {isRejecting && (
        <Sheet
          title="Why is it rejected?"
          onClose={() => setRejecting(false)}
          footer={<Button kind="danger" label="Reject with this note" onPress={reject} />}
        >
          <Row wrap>
            {Object.entries(reasons).map(([name, note]) => (
              <Chip
                key={name}
                label={name}
                onPress={() => form.setValue('note', note, { shouldValidate: true })}
              />
            ))}
          </Row>
          <Field control={form.control} name="note" label="Note to the contributor" multiline />
        </Sheet>
      )}
    </>
  );
}
