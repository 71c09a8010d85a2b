import { useCallback } from 'react';
import {
  type CameraOutput,
  isScannedCode,
  type ScannedObject,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

// A new array would rebuild the output. iOS reports a UPC-A as an EAN-13.
const TYPES: ScannedObjectType[] = ['ean-13', 'ean-8', 'upc-e'];

/** iOS reads barcodes itself, on the device. */
export function useBarcodeOutput(onRead: (value: string) => void): CameraOutput {
  const onObjectsScanned = useCallback(
    (objects: ScannedObject[]) => {
      const value = objects.find(isScannedCode)?.value;
      if (value) onRead(value);
    },
    [onRead],
  );
  return useObjectOutput({ types: TYPES, onObjectsScanned });
}
