import type { ReactElement } from 'react';
import { editionsApi } from '../../../state/api/editions';
import { useSuggestion } from '../../../state/catalog/useSuggestion';
import type { Edition } from '../../../utils/contract/api/edition';
import { Notice } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { useAction } from '../../ui/useAction';

interface Props {
  edition: Edition;
  barcode: string;
}

const REASON = 'This barcode is on the box of my copy.';

function Suggest({ edition, barcode }: Props): ReactElement {
  const { toast } = useOverlays();
  const suggest = useSuggestion('edition', edition.id);
  const activity = editionsApi.useEditionActivityQuery(edition.id).currentData;
  const send = useAction(async () => {
    await suggest({ proposed_changes: { barcode }, reason: REASON });
    toast('Thank you. A moderator will look at it.');
  });
  return activity?.suggestions.some(({ after }) => after.barcode === barcode) ? (
    <Notice text="This barcode has been suggested for the edition." />
  ) : (
    <Notice
      text="The catalog has no barcode for this edition."
      action={{ label: 'Suggest this one', onPress: send.run }}
    />
  );
}

function AddToOwn({ edition, barcode }: Props): ReactElement {
  const { toast } = useOverlays();
  const [editEdition] = editionsApi.useEditEditionMutation();
  const [readEdition] = editionsApi.useLazyEditionQuery();
  const add = useAction(async () => {
    // The shelf may not know of a rejection yet, and an edit would send the edition in again.
    const { id, status, version } = await readEdition(edition.id).unwrap();
    if (status === 'rejected') return toast('A moderator has just rejected this edition.');
    await editEdition({ id, version, barcode }).unwrap();
    toast('Your edition now has this barcode');
  });
  return (
    <Notice
      text="Your pending edition has no barcode."
      action={{ label: 'Add this one', onPress: add.run }}
    />
  );
}

/** Offers a copy's barcode to an edition that has none. */
export function BarcodeOffer({ edition, barcode }: Props): ReactElement | null {
  if (edition.barcode || edition.status === 'rejected') return null;
  const Offer = edition.status === 'pending' ? AddToOwn : Suggest;
  return <Offer key={edition.id} edition={edition} barcode={barcode} />;
}
