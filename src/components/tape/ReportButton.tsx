import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import type { ScreenParams } from '../../utils/routes';
import { IconButton } from '../ui/Button';

export function ReportButton({
  label,
  ...target
}: ScreenParams['Report'] & { label: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      label={label}
      icon={Flag}
      tone="muted"
      onPress={() => navigation.navigate('Report', target)}
    />
  );
}
