import type { ReactElement } from 'react';
import { signOut } from '../../../state/api/account';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { Button } from '../../ui/Button';
import { useOverlays } from '../../ui/Overlays';

const USUAL = {
  title: 'Sign out?',
  text: 'Your shelf is erased from this device, and comes back when you sign in.',
  action: 'Sign out',
};

const CUT_OFF = {
  title: 'Sign out with no connection?',
  text: 'Your shelf is erased from this device. You cannot see it or sign in again until you are back online.',
  action: 'Sign out anyway',
};

export function SignOutButton(): ReactElement {
  const dispatch = useAppDispatch();
  const { confirm } = useOverlays();
  const isCutOff = useAppSelector(({ session, shelf }) => !session.online || !!shelf.failure);
  async function ask(): Promise<void> {
    if (await confirm(isCutOff ? CUT_OFF : USUAL)) dispatch(signOut());
  }
  return <Button label="Sign out" onPress={ask} />;
}
