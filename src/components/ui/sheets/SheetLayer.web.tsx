import { use } from 'react';
// eslint-disable-next-line no-restricted-imports -- in a browser these stack, and keep the focus inside
import { Modal } from 'react-native';
import { IsLocked } from '../surroundings';
import { TapShield } from '../TapShield';
import type * as Native from './SheetLayer';

/** The dialog takes the focus itself, and gives it back. */
export const leaveField: typeof Native.leaveField = () => undefined;

export const SheetLayer: typeof Native.SheetLayer = ({ title, onClose, children }) => (
  <Modal transparent visible={!use(IsLocked)} aria-label={title} onRequestClose={onClose}>
    {children}
    <TapShield />
  </Modal>
);
