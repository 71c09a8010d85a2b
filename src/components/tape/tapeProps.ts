import type { Copy } from '../../utils/contract/api/copy';

/** What a card, a row and a table's row have in common. */
export interface TapeProps {
  copy: Copy;
  onOpen?: (copy: Copy) => void;
  onHold?: (copy: Copy) => void;
  /** Set while tapes are being selected. */
  checked?: boolean;
}
