import type { ReactElement } from 'react';
import type { Control, Path } from 'react-hook-form';
import { LIMITS } from '../../../utils/contract/fields/limits';
import { Field, VERBATIM } from '../../ui/Field';

interface Props<Values extends { email: string; password: string }> {
  control: Control<Values>;
  /** A label for a password that is being chosen. */
  newPassword?: string;
  onDone: () => void;
}

export function AccountFields<Values extends { email: string; password: string }>({
  control,
  newPassword,
  onDone,
}: Props<Values>): ReactElement {
  return (
    <>
      <Field
        {...VERBATIM}
        control={control}
        name={'email' as Path<Values>}
        label="E-mail"
        inputMode="email"
        autoComplete="email"
      />
      <Field
        {...VERBATIM}
        control={control}
        name={'password' as Path<Values>}
        label={newPassword ?? 'Password'}
        hint={newPassword && `At least ${LIMITS.password.min} characters.`}
        autoComplete={newPassword ? 'new-password' : 'current-password'}
        secureTextEntry
        onSubmitEditing={() => onDone()}
      />
    </>
  );
}
