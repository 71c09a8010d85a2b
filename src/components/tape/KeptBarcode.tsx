import { CommonActions, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import type { SearchPurpose } from '../../utils/routes';
import { IconButton } from '../ui/Button';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/Text';

/** Takes a kept code from every open screen, so that going back does not bring it again. */
export function useDropBarcode(): () => void {
  const navigation = useNavigation();
  return () => {
    for (const { key, params = {} } of navigation.getState()?.routes ?? []) {
      if ('barcode' in params)
        navigation.dispatch({ ...CommonActions.setParams({ barcode: undefined }), source: key });
    }
  };
}

/** The scanned code that will go on the tape that is being looked for. */
export function KeptBarcode({ barcode }: SearchPurpose): ReactElement | null {
  const drop = useDropBarcode();
  if (!barcode) return null;
  return (
    <Row>
      <Stack fill>
        <Text variant="osd" tone="muted">
          Keeping barcode {barcode}
        </Text>
      </Stack>
      <IconButton label="Drop the barcode" icon={X} tone="muted" onPress={drop} />
    </Row>
  );
}
