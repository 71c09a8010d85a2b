import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { hasValidCheckDigit, readTypedBarcode } from '../../../utils/contract/tapes/barcode';
import { barcodeQuery } from '../../../utils/contract/api/edition';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Sheet } from '../../ui/sheets/Sheet';

export function TypeCodeSheet({
  onCode,
  onClose,
}: {
  onCode: (code: string) => void;
  onClose: () => void;
}): ReactElement {
  const form = useForm({ resolver: zodResolver(barcodeQuery), defaultValues: { barcode: '' } });
  const digits = readTypedBarcode(form.watch('barcode'));
  const looksWrong = digits.length >= 12 && !hasValidCheckDigit(digits);
  const lookUp = form.handleSubmit(() => {
    onClose();
    onCode(readTypedBarcode(form.getValues('barcode')));
  });
  return (
    <Sheet title="Type the code" onClose={onClose}>
      <Field
        autoFocus
        control={form.control}
        name="barcode"
        label="Barcode"
        inputMode="numeric"
        hint={
          looksWrong
            ? 'The check digit is wrong, so a digit may be mistyped.'
            : 'The digits under the bars. The middle ten are enough, or an ISBN without its X.'
        }
        onSubmitEditing={() => lookUp()}
      />
      <Button kind="primary" label="Look up" onPress={lookUp} />
    </Sheet>
  );
}
