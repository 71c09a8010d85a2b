import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactElement, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { editionsApi } from '../../../state/api/editions';
import { useDebounced } from '../../../state/forms/useDebounced';
import { barcode as validBarcode } from '../../../utils/contract/tapes/barcode';
import {
  EDITION_FIELDS,
  type EditionFields as Values,
} from '../../../utils/contract/fields/editionFields';
import { asTyped, formSchema, type Typed } from '../../../utils/forms/typedFields';
import { TableField } from '../../tape/TableField';
import { Chip } from '../../ui/choices';
import { VERBATIM } from '../../ui/Field';
import { Fold } from '../../ui/Fold';
import { Row, Stack } from '../../ui/layout';

export type EditionForm = UseFormReturn<Typed<typeof EDITION_FIELDS>, unknown, Values>;

const resolver = zodResolver(formSchema(EDITION_FIELDS));

export function useEditionForm(start: Partial<Values>): EditionForm {
  return useForm({ resolver, defaultValues: asTyped(EDITION_FIELDS, start) });
}

interface CompanyProps {
  form: EditionForm;
  name: 'studio' | 'distributor';
}

/** Offers the catalog's own spellings, which keeps one company from becoming three. */
function CompanyField({ form, name }: CompanyProps): ReactElement {
  const typed = useWatch({ control: form.control, name });
  const [start] = useState(typed);
  const q = useDebounced(typed.trim());
  const barcode = useDebounced(
    validBarcode.safeParse(useWatch({ control: form.control, name: 'barcode' })).data,
  );
  const whenBlank = name === 'distributor' && !q ? { field: name, barcode } : skipToken;
  const { currentData } = editionsApi.useCompaniesQuery(
    q && q !== start ? { field: name, q } : whenBlank,
  );
  const names = currentData?.items.filter((each) => each !== typed).slice(0, 5) ?? [];
  return (
    <Stack gap={8}>
      <TableField
        control={form.control}
        table={EDITION_FIELDS}
        name={name}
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
  const common = { control: form.control, table: EDITION_FIELDS };
  const [standard, count, others] = form.getValues([
    'video_standard',
    'tape_count',
    'also_contains',
  ]);
  return (
    <>
      <CompanyField form={form} name="distributor" />
      <TableField {...common} name="release_year" />
      <TableField {...common} name="catalog_number" {...VERBATIM} />
      <TableField {...common} name="barcode" />
      <TableField {...common} name="case_type" />
      <TableField {...common} name="market" />
      <Row wrap>
        <TableField {...common} name="big_box" />
        <TableField {...common} name="hifi_stereo" />
        <TableField {...common} name="screener" />
      </Row>
      <CompanyField form={form} name="studio" />
      <TableField {...common} name="variant_label" />
      <TableField {...common} name="extra_notes" />
      <Fold
        label="PAL or NTSC, sets and double features"
        isInUse={standard !== 'unknown' || count !== '1' || others !== ''}
      >
        <TableField {...common} name="video_standard" />
        <TableField {...common} name="tape_count" />
        <TableField {...common} name="also_contains" />
      </Fold>
    </>
  );
}
