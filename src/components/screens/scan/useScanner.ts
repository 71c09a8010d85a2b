import { CommonActions, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { editionsApi } from '../../../state/api/editions';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { codeScanned } from '../../../state/scan/recentScans';
import type { RootState } from '../../../state/store';
import type { Copy } from '../../../utils/contract/api/copy';
import type { BarcodeHint, EditionWithMovie } from '../../../utils/contract/api/edition';
import { tick } from '../../../utils/device/haptics';
import type { Choice } from '../../../utils/routes';
import { createConfirmer } from '../../../utils/scan/confirmer';
import { copiesWithBarcode, ownedEditionsWith } from '../../../utils/shelf/ownership';
import { useOnReturn } from '../../ui/useOnReturn';

export interface Scan {
  code: string;
  /** The copies on the device that have it. */
  owned: Copy[];
  /** Missing until the server has answered. */
  editions?: EditionWithMovie[];
  /** What a list of barcodes calls it, if the catalog has no edition. */
  hint?: BarcodeHint;
  error?: unknown;
}

interface Scanner {
  scan: Scan | null;
  onRead: (value: string) => void;
  lookUp: (code: string) => void;
  dismiss: () => void;
  addCopy: (choice: Choice) => void;
}

/** From the camera's reads to Add Copy. `start` is a code that was still kept when the page loaded. */
export function useScanner(start: string | undefined): Scanner {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [code, setCode] = useState(start);
  const latest = useRef({});
  const found = editionsApi.useEditionsByBarcodeQuery(code ?? skipToken, {
    refetchOnMountOrArgChange: false,
  });
  const [findEditions] = editionsApi.useLazyEditionsByBarcodeQuery();
  const [confirmer] = useState(createConfirmer);
  useOnReturn(() => confirmer.resume(Date.now()));

  const keep = useCallback(
    (barcode: string | undefined) => navigation.dispatch(CommonActions.setParams({ barcode })),
    [navigation],
  );

  const addCopy = useCallback(
    (choice: Choice) => {
      // The code has found its tape. Whatever is searched for next is another.
      keep(undefined);
      navigation.navigate('AddCopy', choice);
    },
    [keep, navigation],
  );

  const lookUp = useCallback(
    async (code: string) => {
      const started = (latest.current = {});
      const finding = findEditions(code);
      setCode(code);
      keep(code);
      dispatch(codeScanned({ code, at: new Date().toISOString() }));
      // With no signal nothing can be added, so the answer stays on this screen.
      const { shelf, session } = store.getState();
      const owned = session.online ? ownedEditionsWith(shelf.copies, code) : [];
      const [only, another] =
        owned.length === 1
          ? owned
          : await finding.then(({ data, error }) => (error ? [] : (data?.items ?? [])));
      const isStillWanted = latest.current === started && navigation.isFocused();
      if (only && !another && isStillWanted)
        addCopy({ movieId: only.movie_id, editionId: only.id, barcode: code });
    },
    [findEditions, keep, dispatch, navigation, addCopy, store],
  );

  const onRead = useCallback(
    (value: string) => {
      const code = navigation.isFocused() && confirmer.read(value, Date.now());
      if (!code) return;
      tick('scan');
      void lookUp(code);
    },
    [confirmer, lookUp, navigation],
  );

  function dismiss(): void {
    latest.current = {};
    setCode(undefined);
    keep(undefined);
  }

  const { currentData, error, isFetching } = found;
  const editions = error || isFetching ? undefined : currentData?.items;
  const hint = editions?.length === 0 ? currentData?.hints[0] : undefined;
  const copies = useAppSelector((state) => state.shelf.copies);
  const scan = code
    ? {
        code,
        owned: copiesWithBarcode(copies, code),
        editions,
        hint,
        error: isFetching ? undefined : error,
      }
    : null;
  return { scan, onRead, lookUp: (code) => void lookUp(code), dismiss, addCopy };
}
