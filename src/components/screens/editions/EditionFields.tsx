import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import { Controller, useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { editionsApi } from '../../../state/api/editions';
import { useDebounced } from '../../../state/useDebounced';
import type { EditionFields as Values } from '../../../utils/contract/edition';
import { CASE_LABELS, FIELD_LABELS, MARKET_LABELS } from '../../../utils/format';
import { editionForm, type TypedEdition, typedEdition } from '../../../utils/forms';
import { Chip, Segments } from '../../ui/choices';
import { Field, VERBATIM } from '../../ui/Field';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';

export type EditionForm = UseFormReturn<TypedEdition, unknown, Values>;

export function useEditionForm(start: Partial<Values>): EditionForm {
  return useForm({ resolver: zodResolver(editionForm), defaultValues: typedEdition(start) });
}

interface CompanyProps {
  form: EditionForm;
  name: 'studio' | 'distributor';
  hint: string;
}

/** Offers the catalog's own spellings, which keeps one company from becoming three. */
function CompanyField({ form, name, hint }: CompanyProps): ReactElement {
  const typed = useWatch({ control: form.control, name }) ?? '';
  const [start] = useState(typed);
  const q = useDebounced(typed.trim());
  const { currentData } = editionsApi.useCompaniesQuery(
    q && q !== start ? { field: name, q } : skipToken,
  );
  const names = currentData?.items.filter((each) => each !== typed).slice(0, 4) ?? [];
  return (
    <Stack gap={8}>
      <Field
        control={form.control}
        name={name}
        label={FIELD_LABELS[name]}
        hint={hint}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {names.length > 0 && (
        <Row wrap>
          {names.map((each) => (
            <Chip
              key={each}
              label={each}
              onPress={() => form.setValue(name, each, { shouldDirty: true })}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}

export function EditionFields({ form }: { form: EditionForm }): ReactElement {
  const { control } = form;
  const named = <Name extends keyof Values>(name: Name) => ({
    control,
    name,
    label: FIELD_LABELS[name],
  });
  const choice = (name: 'case_type' | 'market', options: Record<string, string>): ReactElement => (
    <Stack gap={6}>
      <Text variant="label">{FIELD_LABELS[name]}</Text>
      <Controller
        control={control}
        name={name}
        render={({ field }) => (
          <Segments
            label={FIELD_LABELS[name]}
            options={options}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Stack>
  );
  return (
    <>
      <CompanyField
        form={form}
        name="distributor"
        hint="Who put the tape out. Leave it blank rather than guess."
      />
      <Field
        {...named('release_year')}
        inputMode="numeric"
        hint="The tape’s year, not the film’s."
      />
      <Field {...named('catalog_number')} {...VERBATIM} hint="Usually on the spine." />
      <Field {...named('barcode')} inputMode="numeric" />
      {choice('case_type', CASE_LABELS)}
      {choice('market', MARKET_LABELS)}
      <Row wrap>
        {(['big_box', 'hifi_stereo', 'screener'] as const).map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <Chip
                label={FIELD_LABELS[name]}
                checked={field.value}
                onPress={() => field.onChange(!field.value)}
              />
            )}
          />
        ))}
      </Row>
      <CompanyField form={form} name="studio" hint="Who made the film." />
      <Field
        {...named('variant_label')}
        hint="What sets it apart, such as “Widescreen” or “Second printing”."
      />
      <Field {...named('extra_notes')} multiline hint="Everybody will see these." />
    </>
  );
}
