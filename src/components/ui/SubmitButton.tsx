import type { ReactElement, ReactNode } from 'react';
import { Button } from './Button';
import { Row } from './layout';
import { FailureNotice } from './Notice';
import type { Action } from './useAction';

interface Props {
  label: string;
  action: Action;
  kind?: 'primary' | 'danger';
  /** A second action, before it in the same row. */
  children?: ReactNode;
}

/** A screen's main action, under the reason for its last failure. */
export function SubmitButton({ label, action, kind = 'primary', children }: Props): ReactElement {
  return (
    <>
      <FailureNotice error={action.failure} retry={action.run} />
      <Row wrap>
        {children}
        <Button fill kind={kind} label={label} busy={action.busy} onPress={action.run} />
      </Row>
    </>
  );
}
