import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { titleForm } from '../../../utils/forms/titleForm';
import { Field } from '../../ui/Field';

type TitleForm = UseFormReturn<z.input<typeof titleForm>, unknown, z.output<typeof titleForm>>;

export function useTitleForm(title: string, year: number | null): TitleForm {
  return useForm({
    resolver: zodResolver(titleForm),
    defaultValues: { title, release_year: `${year ?? ''}` },
  });
}

export function TitleFields({ form }: { form: TitleForm }): ReactElement {
  return (
    <>
      <Field control={form.control} name="title" label="Title" autoCapitalize="words" />
      <Field
        control={form.control}
        name="release_year"
        label="Year"
        inputMode="numeric"
        hint="The year it was made, if you know it."
      />
    </>
  );
}
