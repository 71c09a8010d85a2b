import { type ReactElement, useState } from 'react';
import { importsApi } from '../../../state/api/imports';
import type { Layout } from '../../../utils/contract/api/imports';
import { type Column, COLUMN_NAMES, headerOf } from '../../../utils/contract/fields/sheetColumns';
import { Chip, Segments } from '../../ui/choices';
import { Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/sheets/Sheet';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { useEditedFields } from '../../ui/useEditedFields';

const DATE_ORDERS = { unknown: 'Not sure', day_first: 'Day first', month_first: 'Month first' };

export function ColumnsSheet({
  importId: id,
  layout,
  onClose,
}: {
  importId: string;
  layout: Layout;
  onClose: () => void;
}): ReactElement {
  const [fields, setFields] = useState(layout.fields);
  const [order, setOrder] = useState<keyof typeof DATE_ORDERS>(layout.date_order ?? 'unknown');
  const [open, setOpen] = useState<number>();
  const [changeLayout] = importsApi.useChangeLayoutMutation();
  const editedOf = useEditedFields(layout);
  const apply = useAction(async () => {
    const date_order = order === 'unknown' ? null : order;
    await changeLayout({ id, fields, ...editedOf({ date_order }) }).unwrap();
    onClose();
  }, true);

  function choose(column: Column): void {
    setFields(fields.map((field, index) => (index === open ? column : field)));
    setOpen(undefined);
  }
  return (
    <Sheet
      title="Columns"
      onClose={onClose}
      footer={<SubmitButton label="Match all rows again" action={apply} />}
    >
      <Text variant="label">Dates like 01/02/2024</Text>
      <Segments label="Order of dates" options={DATE_ORDERS} value={order} onChange={setOrder} />
      <Stack gap={0}>
        {fields.map((field, index) => (
          <Stack key={index} gap={8}>
            <ListRow
              title={layout.headers[index] || `Column ${index + 1}`}
              detail={headerOf(field)}
              onPress={() => setOpen(index)}
            />
            {index === open && (
              <Row wrap>
                {COLUMN_NAMES.map((column) => (
                  <Chip
                    key={column}
                    label={headerOf(column)}
                    checked={column === field}
                    onPress={() => choose(column)}
                  />
                ))}
              </Row>
            )}
          </Stack>
        ))}
      </Stack>
    </Sheet>
  );
}
