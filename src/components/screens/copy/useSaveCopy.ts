import { useRef, useState } from 'react';
import { copiesApi } from '../../../state/api/copies';
import { useAppDispatch } from '../../../state/hooks';
import { freshCopy } from '../../../state/shelf/refresh';
import { changedFields } from '../../../utils/changedFields';
import type { Copy } from '../../../utils/contract/api/copy';
import { joined } from '../../../utils/contract/common/phrases';
import { COPY_FIELDS, type CopyValues } from '../../../utils/contract/fields/copyFields';
import { namesOf, pick } from '../../../utils/contract/fields/fieldTable';
import { fieldLabels } from '../../../utils/text/changeText';
import { fieldText } from '../../../utils/text/fieldText';
import { copySummary, titleWithYear } from '../../../utils/text/tapeText';
import { useEditedFields } from '../../ui/useEditedFields';
import { useReplace } from '../../ui/useReplace';

type Edits = Partial<CopyValues> & { movie_id?: string; edition_id?: string | null };

const withIds = (copy: Copy): Required<Edits> => ({
  ...copy,
  movie_id: copy.movie.id,
  edition_id: copy.edition?.id ?? null,
});

/**
 * Saves a form's edits to a copy, and asks first if another device has changed one of those fields.
 * What it returns answers false if the collector chose not to.
 */
export function useSaveCopy(
  copy: Copy,
): (values: Partial<CopyValues>, subject?: Edits) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const [changeCopy] = copiesApi.useChangeCopyMutation();
  const [start] = useState(copy);
  const editedOf = useEditedFields(start);
  const sent = useRef<Edits>({});

  const save = useReplace<Copy, Edits>({
    start,
    name: 'This tape',
    async write(edits, seen) {
      sent.current = edits;
      // The form's fields are as it opened, but its heading follows the shelf.
      const onScreen = withIds({
        ...seen,
        ...(seen === start && pick(copy, ['movie', 'edition'])),
      });
      await changeCopy({
        id: copy.id,
        ...edits,
        seen: pick(onScreen, namesOf(edits as Required<Edits>)),
      }).unwrap();
    },
    read: () => dispatch(freshCopy(copy.id)),
    holds: (saved, edits) => Object.keys(changedFields(withIds(saved), edits)).length === 0,
    describe(saved) {
      const changed = changedFields(withIds(start), withIds(saved));
      const names = namesOf(COPY_FIELDS).filter((name) => name in sent.current && name in changed);
      const lines = names.map(
        (name) => `${fieldLabels([name]).join()}: ${fieldText(COPY_FIELDS[name], saved[name])}`,
      );
      if ('movie_id' in sent.current)
        lines.push(joined(titleWithYear(saved.movie), copySummary(saved)));
      return lines.join('\n');
    },
  });

  return async (values, subject) => {
    const edits = { ...editedOf(values), ...subject };
    return Object.keys(edits).length === 0 || save(edits);
  };
}
