import type { ReactElement } from 'react';
import { copiesApi } from '../../../state/api/copies';
import type { Copy } from '../../../utils/contract/api/copy';
import { joined } from '../../../utils/contract/common/phrases';
import { detailsBeyond } from '../../../utils/contract/tapes/ownDetails';
import { fieldsOf, labelOf, textOf } from '../../tape/Comparison';
import { Notice } from '../../ui/Notice';
import { useAction } from '../../ui/useAction';

/** What the collector had recorded of a tape, and its edition does not say. */
export function OwnDetails({
  copy: { id, edition, edition_hint },
}: {
  copy: Copy;
}): ReactElement | null {
  const [changeCopy] = copiesApi.useChangeCopyMutation();
  const forget = useAction(() => changeCopy({ id, edition_hint: null }).unwrap());
  const details = edition && edition_hint && detailsBeyond(edition_hint, edition);
  if (!details) return null;
  const lines = fieldsOf(details).map((name) => `${labelOf(name)}: ${textOf(details, name)}`);
  return (
    <Notice
      text={`Your own record differs from this edition. ${joined(...lines)}`}
      action={{ label: 'Forget it', onPress: forget.run }}
    />
  );
}
