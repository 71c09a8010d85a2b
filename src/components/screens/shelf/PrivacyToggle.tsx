import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { accountApi } from '../../../state/api/account';
import { useMe } from '../../../state/hooks';
import { useOverlays } from '../../ui/Overlays';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { TARGET, useColors } from '../../ui/theme';
import { useAction } from '../../ui/useAction';

export function PrivacyToggle(): ReactElement {
  const { shelf_public: isPublic } = useMe();
  const { toast } = useOverlays();
  const [changeMe] = accountApi.useChangeMeMutation();
  const toggle = useAction(async () => {
    await changeMe({ shelf_public: !isPublic }).unwrap();
    toast(
      isPublic
        ? 'Only friends see your shelf now. Reviews and VCRs stay public.'
        : 'Any collector can see your shelf now.',
    );
  });
  const Icon = isPublic ? Globe : Lock;
  return (
    <Tappable
      role="switch"
      aria-label="Public shelf"
      aria-checked={isPublic}
      onPress={() => toggle.run()}
      style={styles.toggle}
    >
      <Icon size={16} color={useColors().muted} />
      <Text variant="label" tone="muted">
        {isPublic ? 'Public' : 'Private'}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
  },
});
