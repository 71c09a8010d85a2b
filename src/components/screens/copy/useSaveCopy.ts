import { useRef, useState } from 'react';
import { changesApi } from '../../../state/api/changes';
import { copiesApi } from '../../../state/api/copies';
import { useAppDispatch } from '../../../state/hooks';
import { freshCopy } from '../../../state/shelf/refresh';
import { changedFields } from '../../../utils/changedFields';
import type { Copy } from '../../../utils/contract/api/copy';
import { joined } from '../../../utils/contract/common/phrases';
import { COPY_FIELDS, type CopyValues } from '../../../utils/contract/fields/copyFields';
import { namesOf, pick } from '../../../utils/contract/fields/fieldTable';
import { refusalCode } from '../../../utils/failure';
import { fieldLines } from '../../../utils/text/changeText';
import { copySummary, titleWithYear } from '../../../utils/text/tapeText';
import { useOverlays } from '../../ui/Overlays';
import { useEditedFields } from '../../ui/useEditedFields';
import { useReplace } from '../../ui/useReplace';

type Edits = Partial<CopyValues> & { movie_id?: string; edition_id?: string | null };

const RESTORE = {
  title: 'This tape was deleted on another device',
  text: 'It can come back with your changes.',
  action: 'Restore and save',
  cancel: 'Keep editing',
};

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
  const [restoreCopy] = changesApi.useRestoreCopyMutation();
  const { confirm } = useOverlays();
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
      const lines = fieldLines(names, saved);
      if ('movie_id' in sent.current)
        lines.push(joined(titleWithYear(saved.movie), copySummary(saved)));
      return lines.join('\n');
    },
  });

  return async (values, subject) => {
    const edits = { ...editedOf(values), ...subject };
    if (Object.keys(edits).length === 0) return true;
    try {
      return await save(edits);
    } catch (error) {
      const isDeleted =
        refusalCode(error) === 'not_found' &&
        !(await dispatch(freshCopy(copy.id)).catch(() => null));
      if (!isDeleted) throw error;
    }
    if (!(await confirm(RESTORE))) return false;
    await restoreCopy(copy.id).unwrap();
    return save(edits);
  };
}
