import { useIsFocused, useNavigation } from '@react-navigation/native';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { haulChanged } from '../../../state/haul';
import { useAppDispatch } from '../../../state/hooks';
import { openCameraSettings } from '../../../utils/device/cameraSettings';
import { Button, IconButton } from '../../ui/Button';
import { BarcodeCamera } from '../../ui/camera/BarcodeCamera';
import type { CameraStatus } from '../../ui/camera/cameraProps';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/Text';
import { GUTTER, PRINT } from '../../ui/theme';
import { ScanResult } from './ScanResult';
import { TypeCodeSheet } from './TypeCodeSheet';
import { useScanner } from './useScanner';

const PROBLEMS: Partial<Record<CameraStatus, { title: string; text: string }>> = {
  denied: {
    title: 'The camera is turned off',
    text: 'Scanning needs the camera to read the barcode. No picture is saved or sent. Allow it in Settings, or search by title.',
  },
  unavailable: {
    title: 'No camera here',
    text: 'The camera could not be started. Type the code, or search by title.',
  },
};

export function ScanScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const scanner = useScanner();
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [torch, setTorch] = useState(false);
  const [isTyping, setTyping] = useState(false);
  const [directions, setDirections] = useState<string | null>(null);

  // Leaving the camera ends the haul.
  useEffect(() => () => void dispatch(haulChanged(null)), [dispatch]);

  const { scan } = scanner;
  const problem = PROBLEMS[status];
  const search = (): void => navigation.navigate('Search', { barcode: scan?.code });
  return (
    <Screen
      fixed
      title="Scan"
      actions={
        status === 'ready with torch' && (
          <IconButton
            label={torch ? 'Turn the torch off' : 'Turn the torch on'}
            icon={Flashlight}
            tone={torch ? 'accentText' : 'text'}
            onPress={() => setTorch(!torch)}
          />
        )
      }
      footer={
        <Row>
          <Button fill label="Type the code" icon={Keyboard} onPress={() => setTyping(true)} />
          <Button
            fill
            kind={scan?.editions?.length === 0 ? 'primary' : 'secondary'}
            label="Search by title"
            icon={Search}
            onPress={search}
          />
        </Row>
      }
    >
      <View style={[styles.view, problem && styles.hidden]}>
        <BarcodeCamera
          active={isFocused && !isTyping}
          torch={torch}
          onRead={scanner.onRead}
          onStatus={setStatus}
        />
        <View style={styles.target} />
        <Text variant="osd" style={styles.prompt}>
          Point at the barcode
        </Text>
      </View>
      {problem && !scan && (
        <Empty title={problem.title} text={directions ?? problem.text}>
          {status === 'denied' && (
            <Button
              kind="primary"
              label="Settings"
              onPress={() => setDirections(openCameraSettings())}
            />
          )}
          <Button label="Search" onPress={search} />
        </Empty>
      )}
      {scan && (
        <ScrollView style={styles.result} contentContainerStyle={styles.resultContent}>
          <ScanResult
            scan={scan}
            onChoose={scanner.addCopyOf}
            retry={() => scanner.lookUp(scan.code)}
          />
        </ScrollView>
      )}
      {isTyping && <TypeCodeSheet onCode={scanner.lookUp} onClose={() => setTyping(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  view: {
    flex: 1,
    minHeight: 140,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    overflow: 'hidden',
    backgroundColor: PRINT.ink,
  },
  hidden: { display: 'none' },
  target: {
    width: '78%',
    height: '40%',
    maxHeight: 190,
    borderRadius: 12,
    borderWidth: 3,
    borderColor: PRINT.amber,
    pointerEvents: 'none',
  },
  prompt: { paddingHorizontal: 8, color: PRINT.paper, backgroundColor: PRINT.ink },
  result: { flexGrow: 0, maxHeight: '65%' },
  resultContent: { padding: GUTTER, gap: 10 },
});
