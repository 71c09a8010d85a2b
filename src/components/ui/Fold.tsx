import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { Button } from './Button';
import { Row } from './layout';

interface Props {
  label: string;
  /** It holds something, so it starts open. */
  isInUse: boolean;
  children: ReactNode;
}

/** Keeps what is rarely used out of the way. Once open, it stays so. */
export function Fold({ label, isInUse, children }: Props): ReactNode {
  const [isOpen, setOpen] = useState(isInUse);
  if (isInUse && !isOpen) setOpen(true);
  if (isOpen) return children;
  return (
    <Row>
      <Button kind="quiet" icon={ChevronDown} label={label} onPress={() => setOpen(true)} />
    </Row>
  );
}
