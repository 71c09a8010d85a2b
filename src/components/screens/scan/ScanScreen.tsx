import { useIsFocused, useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, use, useCallback, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { haulChanged } from '../../../state/scan/haul';
import { refreshShelf } from '../../../state/shelf/refresh';
import { barcode, readTypedBarcode } from '../../../utils/contract/tapes/barcode';
import { openCameraSettings } from '../../../utils/device/cameraSettings';
import type { ScreenProps } from '../../../utils/routes';
import { Button, IconButton } from '../../ui/Button';
import { BarcodeCamera } from '../../ui/camera/BarcodeCamera';
import type { CameraStatus } from '../../ui/camera/cameraProps';
import { HandScanner } from '../../ui/camera/HandScanner';
import { Row } from '../../ui/layout';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { IsLocked } from '../../ui/surroundings';
import { Text } from '../../ui/Text';
import { GUTTER, PRINT } from '../../ui/theme';
import { RecentScansSheet } from './RecentScansSheet';
import { ScanResult } from './ScanResult';
import { TakePicture } from './TakePicture';
import { TypeCodeSheet } from './TypeCodeSheet';
import { useScanner } from './useScanner';

const PROBLEMS: Partial<Record<CameraStatus, { title: string; text: string }>> = {
  denied: {
    title: 'The camera is turned off',
    text: 'Scanning needs the camera to read the barcode. No picture is saved or sent. Allow it in Settings, or search by title.',
  },
  'needs https': {
    title: 'The live camera needs HTTPS',
    text: 'This server is reached over plain HTTP, where a browser allows no live camera. Take a picture of the barcode instead. It is read on this device, and never sent.',
  },
  unavailable: {
    title: 'No camera here',
    text: 'The camera could not be started. Type the code, or search by title.',
  },
};

export function ScanScreen({ route: { params } }: ScreenProps<'Scan'>): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const { toast } = useOverlays();
  const scanner = useScanner(params?.barcode);
  const hasScans = useAppSelector((state) => state.recentScans.length > 0);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [torch, setTorch] = useState(false);
  const onTorchFailed = useCallback(() => setTorch(false), []);
  const [tries, setTries] = useState(0);
  const [sheet, setSheet] = useState<'typing' | 'recent'>();
  const [directions, setDirections] = useState<string | null>(null);

  // Leaving the camera ends the haul.
  useEffect(() => () => void dispatch(haulChanged(null)), [dispatch]);

  // Another device may have added the tape that is about to be scanned.
  useEffect(() => void dispatch(refreshShelf()), [dispatch]);

  function lookUpLine(typed: string): void {
    const { data: code, error } = barcode.safeParse(readTypedBarcode(typed));
    if (error) toast(`“${typed}” is not a barcode.`);
    else scanner.lookUp(code);
  }

  function restartCamera(): void {
    setStatus('starting');
    setTries(tries + 1);
  }

  const { scan } = scanner;
  const isListening = isFocused && !sheet && !use(IsLocked);
  const sheetProps = { onCode: scanner.lookUp, onClose: () => setSheet(undefined) };
  const problem = PROBLEMS[status];
  // A code that is on the shelf has found its tape.
  const kept = scan?.owned.length === 0 ? params?.barcode : undefined;
  const search = (): void => navigation.navigate('Search', { barcode: kept });
  return (
    <Screen
      fixed
      title="Scan"
      actions={
        <>
          {hasScans && (
            <IconButton label="Recent scans" icon={Clock} onPress={() => setSheet('recent')} />
          )}
          {status === 'ready with torch' && (
            <IconButton
              label={torch ? 'Turn the torch off' : 'Turn the torch on'}
              icon={Flashlight}
              tone={torch ? 'accentText' : 'text'}
              onPress={() => setTorch(!torch)}
            />
          )}
        </>
      }
      footer={
        <>
          {problem && <TakePicture onCode={scanner.lookUp} />}
          <Row>
            <Button fill label="Type the code" icon={Keyboard} onPress={() => setSheet('typing')} />
            <Button
              fill
              kind={kept && scan?.editions?.length === 0 ? 'primary' : 'secondary'}
              label="Search by title"
              icon={Search}
              onPress={search}
            />
          </Row>
        </>
      }
    >
      <View style={[styles.view, problem && styles.hidden]}>
        <BarcodeCamera
          key={tries}
          onTorchFailed={onTorchFailed}
          active={isListening}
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
          {status === 'unavailable' && <Button label="Try again" onPress={restartCamera} />}
          <Button label="Search" onPress={search} />
        </Empty>
      )}
      {scan && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.result}
          contentContainerStyle={styles.resultContent}
        >
          <ScanResult
            scan={scan}
            onChoose={scanner.addCopy}
            onDismiss={scanner.dismiss}
            retry={() => scanner.lookUp(scan.code)}
          />
        </ScrollView>
      )}
      {isListening && <HandScanner onLine={lookUpLine} />}
      {sheet === 'typing' && <TypeCodeSheet {...sheetProps} />}
      {sheet === 'recent' && <RecentScansSheet {...sheetProps} />}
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
  resultContent: { padding: GUTTER, paddingTop: 4, gap: 10 },
});
