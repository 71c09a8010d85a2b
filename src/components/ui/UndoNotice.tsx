import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from './Button';
import { Row, Stack } from './layout';
import { Notice } from './Notice';
import { useAction } from './useAction';

/** What was just done, and the changes that it made. */
export interface Done {
  text: string;
  changeIds: string[];
}

interface Props {
  done: Done;
  /** Gives the words for what came of it. */
  undo: (changeIds: string[]) => Promise<string>;
  onChange: (done: Done | undefined) => void;
}

/** Stays until it is dismissed, since a change to many tapes takes a while to look over. */
export function UndoNotice({ done: { text, changeIds }, undo, onChange }: Props): ReactElement {
  const undoing = useAction(async () =>
    onChange({ text: `${await undo(changeIds)}.`, changeIds: [] }),
  );
  const canUndo = changeIds.length > 0 && !undoing.busy;
  return (
    <Row gap={0}>
      <Stack fill>
        <Notice
          text={undoing.busy ? 'Undoing…' : text}
          action={canUndo ? { label: 'Undo', onPress: undoing.run } : undefined}
        />
      </Stack>
      <IconButton label="Dismiss" icon={X} tone="muted" onPress={() => onChange(undefined)} />
    </Row>
  );
}
