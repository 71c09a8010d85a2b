import { type ReactElement, useState } from 'react';
import { copiesApi } from '../../../state/api/copies';
import type { Subject } from '../../../state/catalog/catalogHooks';
import { useAppSelector } from '../../../state/hooks';
import type { Copy } from '../../../utils/contract/api/copy';
import { joined } from '../../../utils/contract/common/phrases';
import { timeAgo } from '../../../utils/dates';
import { copiesItCouldBe, otherCopyLines, ownedLine } from '../../../utils/shelf/ownership';
import { detailsSummary, gradeText } from '../../../utils/text/tapeText';
import { Notice, Warnings } from '../../ui/Notice';
import { useOverlays } from '../../ui/Overlays';
import { useAction } from '../../ui/useAction';
import { type CopyForm, useTypedBarcode } from './CopyFields';

const MOST_OFFERED = 5;
const DISCARD = {
  title: 'Leave what you entered here?',
  text: 'That copy keeps its own grades and notes.',
  action: 'Identify it',
  cancel: 'Keep editing',
};

function recognizedBy({ edition_hint: hint, ...copy }: Copy): string {
  const details = [
    detailsSummary(hint ?? {}),
    hint?.catalog_number,
    copy.location,
    copy.found_where,
    copy.notes?.slice(0, 40),
  ];
  return joined(
    gradeText(copy.overall_grade),
    copy.mold && 'Mold',
    ...details,
    `added ${timeAgo(copy.created_at)}`,
  );
}

interface Props extends Subject {
  form: CopyForm;
  onIdentified: () => void;
}

/** What the shelf has of this film, and a way to say that the tape in hand is one of those. */
export function AlreadyOwned({ movie, edition, form, onIdentified }: Props): ReactElement {
  // As it was when the form opened, so that it does not change while a save is closing the screen.
  const now = useAppSelector((state) => state.shelf);
  const [before, setBefore] = useState(now);
  if (before !== now && before.edits === now.edits && !form.formState.isSubmitted) setBefore(now);

  const { confirm, toast } = useOverlays();
  const [changeCopy] = copiesApi.useChangeCopyMutation();
  const code = useTypedBarcode(form);
  const identify = useAction(async ({ id }: Copy) => {
    if (form.formState.isDirty && !(await confirm(DISCARD))) return;
    await changeCopy({ id, movie_id: movie.id, edition_id: edition?.id, barcode: code }).unwrap();
    toast(edition ? `Your ${movie.title} is identified` : `Your ${movie.title} has its barcode`);
    onIdentified();
  });

  const same = before.copies.filter((copy) => edition && copy.edition?.id === edition.id);
  const lines = [
    ...ownedLine(same, 'this edition'),
    ...otherCopyLines(before.copies, [movie], same),
  ];
  const wouldLearn = (copy: Copy): boolean =>
    edition !== null || copy.movie.id !== movie.id || (!!code && !copy.barcode);
  const offered = copiesItCouldBe(before.copies, movie, code).filter(wouldLearn);
  return (
    <>
      <Warnings lines={lines} />
      {offered.slice(0, MOST_OFFERED).map((copy) => (
        <Notice
          key={copy.id}
          text={recognizedBy(copy)}
          action={{ label: 'This is that copy', onPress: () => identify.run(copy) }}
        />
      ))}
    </>
  );
}
