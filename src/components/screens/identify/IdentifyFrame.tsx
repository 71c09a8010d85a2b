import type { ReactElement, ReactNode } from 'react';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import type { Action } from '../../ui/useAction';

export const TITLE = 'Identify many';

interface Props {
  tabs: ReactElement;
  /** False while nothing is chosen. */
  submit: { label: string; action: Action } | false;
  children: ReactNode;
}

export function IdentifyFrame({ tabs, submit, children }: Props): ReactElement {
  return (
    <Screen fixed title={TITLE} toolbar={tabs} footer={submit && <SubmitButton {...submit} />}>
      {children}
    </Screen>
  );
}
