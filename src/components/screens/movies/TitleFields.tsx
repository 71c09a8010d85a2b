import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { splitYear } from '../../../utils/contract/titles/titleQuery';
import { titleForm } from '../../../utils/forms/titleForm';
import { Chip } from '../../ui/choices';
import { Field } from '../../ui/Field';

type TitleForm = UseFormReturn<z.input<typeof titleForm>, unknown, z.output<typeof titleForm>>;

export function useTitleForm(title: string, year: number | null): TitleForm {
  return useForm({
    resolver: zodResolver(titleForm),
    defaultValues: { title, release_year: `${year ?? ''}` },
  });
}

export function TitleFields({ form }: { form: TitleForm }): ReactElement {
  const [title, year] = useWatch({ control: form.control, name: ['title', 'release_year'] });
  // Only an offer, since the number may belong to the title.
  const dated = year === '' ? splitYear(title.trim()) : null;
  function moveYear(): void {
    form.setValue('title', dated?.title ?? title, { shouldDirty: true });
    form.setValue('release_year', `${dated?.year}`, { shouldDirty: true });
  }
  return (
    <>
      <Field control={form.control} name="title" label="Title" autoCapitalize="words" />
      <Field
        control={form.control}
        name="release_year"
        label="Year"
        inputMode="numeric"
        hint="The year it was made, if you know it."
        accessory={dated && <Chip label={`Use ${dated.year} as the year`} onPress={moveYear} />}
      />
    </>
  );
}
