import { trigger } from 'react-native-haptic-feedback';

export function tick(kind: 'scan' | 'slot'): void {
  trigger(kind === 'scan' ? 'notificationSuccess' : 'selection');
}
