import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { editionsApi } from '../../../state/api/editions';
import type { EditionWithMovie } from '../../../utils/contract/edition';
import { tick } from '../../../utils/device/haptics';
import { createConfirmer } from '../../../utils/scan/confirmer';
import { useOnReturn } from '../../ui/useOnReturn';

export interface Scan {
  code: string;
  /** Missing until the server has answered. */
  editions?: EditionWithMovie[];
  error?: unknown;
}

interface Scanner {
  scan: Scan | null;
  onRead: (value: string) => void;
  lookUp: (code: string) => void;
  addCopyOf: (edition: EditionWithMovie, code: string) => void;
}

/** From the camera's reads to Add Copy. */
export function useScanner(): Scanner {
  const navigation = useNavigation();
  const [findEditions] = editionsApi.useLazyEditionsByBarcodeQuery();
  const [confirmer] = useState(createConfirmer);
  const [scan, setScan] = useState<Scan | null>(null);
  const latest = useRef<Scan | null>(null);
  useOnReturn(() => confirmer.resume(Date.now()));

  const addCopyOf = useCallback(
    ({ id, movie_id }: EditionWithMovie, barcode: string) =>
      navigation.navigate('AddCopy', { movieId: movie_id, editionId: id, barcode }),
    [navigation],
  );

  const lookUp = useCallback(
    async (code: string) => {
      const started = (latest.current = { code });
      setScan(started);
      const { data, error } = await findEditions(code);
      if (latest.current !== started) return;
      const editions = error ? undefined : data?.items;
      setScan({ code, editions, error });
      const [only, another] = editions ?? [];
      if (only && !another && navigation.isFocused()) addCopyOf(only, code);
    },
    [findEditions, navigation, addCopyOf],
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

  return { scan, onRead, lookUp: (code) => void lookUp(code), addCopyOf };
}
