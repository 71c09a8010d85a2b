import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { Copy } from '../../../utils/contract/api/copy';
import { toggled } from '../../../utils/toggled';

export interface Selection {
  /** Null unless tapes are being selected. */
  ids: ReadonlySet<string> | null;
  toggle: (copy: Copy) => void;
  add: (copies: Copy[]) => void;
  end: () => void;
}

/** The selection outlasts a change of search or filter, so that it can be gathered from several. */
export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const toggle = useCallback(
    ({ id }: Copy) => setIds((before) => toggled(before ?? new Set(), id)),
    [],
  );
  const isSelecting = ids !== null;
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        setIds(null);
        return true;
      });
      return () => back.remove();
    }, [isSelecting]),
  );
  return useMemo(
    () => ({
      ids,
      toggle,
      add: (copies) => setIds(new Set([...(ids ?? []), ...copies.map(({ id }) => id)])),
      end: () => setIds(null),
    }),
    [ids, toggle],
  );
}
