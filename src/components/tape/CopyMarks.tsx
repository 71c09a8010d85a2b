import type { ReactElement } from 'react';
import type { Copy } from '../../utils/contract/api/copy';
import { COPY_FIELDS } from '../../utils/contract/fields/copyFields';
import { joined } from '../../utils/contract/common/phrases';
import { Text } from '../ui/Text';

/** The marks that are words. Mold is a sticker, beside the grade. */
export function CopyMarks({ copy }: { copy: Copy }): ReactElement | null {
  const marks = joined(
    copy.for_trade && COPY_FIELDS.for_trade.label,
    copy.hidden && COPY_FIELDS.hidden.label,
  );
  return marks ? (
    <Text variant="caption" tone="good">
      {marks}
    </Text>
  ) : null;
}
