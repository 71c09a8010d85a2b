import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useState } from 'react';
import { scanPicture } from '../../../utils/device/picture';
import { refusal } from '../../../utils/failure';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/sheets/Sheet';
import { useAction } from '../../ui/useAction';

const NO_CODE = 'No barcode could be read. Move closer, hold still, and avoid glare.';

/** Stands in for a live camera that cannot be had. */
export function TakePicture({ onCode }: { onCode: (code: string) => void }): ReactElement | null {
  const [several, setSeveral] = useState<string[]>();
  function choose(code: string): void {
    setSeveral(undefined);
    onCode(code);
  }
  const take = useAction(async () => {
    const codes = await scanPicture?.();
    if (!codes) return;
    if (!codes[0]) throw refusal(NO_CODE);
    if (codes.length > 1) setSeveral(codes);
    else choose(codes[0]);
  });
  if (!scanPicture) return null;
  return (
    <>
      <Button
        kind="primary"
        label="Take a picture"
        icon={Camera}
        busy={take.busy}
        onPress={take.run}
      />
      {several && (
        <Sheet title="Which barcode?" onClose={() => setSeveral(undefined)}>
          <Stack gap={0}>
            {several.map((code) => (
              <ListRow key={code} title={code} onPress={() => choose(code)} />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
