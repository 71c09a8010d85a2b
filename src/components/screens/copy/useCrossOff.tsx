import { type ReactElement, useState } from 'react';
import { wantsApi } from '../../../state/api/wants';
import type { Subject } from '../../../state/catalog/catalogHooks';
import { useWants } from '../../../state/wants/useWants';
import type { Want } from '../../../utils/contract/api/want';
import { isMetBy, wantDetail, wantsOfFilm } from '../../../utils/shelf/wanted';
import { toggled } from '../../../utils/toggled';
import { Toggle } from '../../ui/choices';

interface CrossOff {
  offer: ReactElement[];
  /** False if a want that was to go is still there. The tape has been saved all the same. */
  finish: () => Promise<boolean>;
}

/** Offers to cross the tape that is being added off the want list. Another edition's want starts as kept. */
export function useCrossOff({ movie, edition }: Subject): CrossOff {
  const wants = wantsOfFilm(useWants(), movie);
  const [switched, setSwitched] = useState(new Set<string>());
  const [deleteWant] = wantsApi.useDeleteWantMutation();
  const goes = (want: Want): boolean => isMetBy(want, edition) !== switched.has(want.id);
  return {
    offer: wants.map((want) => (
      <Toggle
        key={want.id}
        label="Cross it off your want list"
        hint={wantDetail(want)}
        value={goes(want)}
        onChange={() => setSwitched(toggled(switched, want.id))}
      />
    )),
    async finish() {
      const results = await Promise.all(wants.filter(goes).map(({ id }) => deleteWant(id)));
      return results.every(({ error }) => !error);
    },
  };
}
