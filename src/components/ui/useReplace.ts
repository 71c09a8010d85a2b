import { useRef } from 'react';
import { refusalCode } from '../../utils/failure';
import { useOverlays } from './Overlays';

interface Options<Saved, Values> {
  /** What the form started from. */
  start: Saved;
  /** The server refuses this with `changed` if it holds anything but `seen`. */
  write: (values: Values, seen: Saved) => Promise<unknown>;
  read: () => Promise<Saved>;
  /** Whether these values would leave it as it is. */
  holds: (saved: Saved, values: Values) => boolean;
  /** As in "Your review". */
  name: string;
  describe: (saved: Saved) => string;
}

/**
 * Saves over what the collector saw, and asks before it replaces anything else. What it returns
 * answers false if they chose not to.
 */
export function useReplace<Saved, Values>({
  start,
  write,
  read,
  holds,
  name,
  describe,
}: Options<Saved, Values>): (values: Values) => Promise<boolean> {
  const { confirm } = useOverlays();
  const seen = useRef(start);
  const tries = useRef<Values[]>([]);

  async function isReplaceable(saved: Saved): Promise<boolean> {
    // An earlier try from this form was saved, and only its reply was lost.
    if (tries.current.splice(0).some((tried) => holds(saved, tried))) return true;
    return confirm({
      title: `${name} was changed on another device`,
      text: `This is what is saved now:\n\n${describe(saved)}`,
      action: 'Replace it',
      cancel: 'Keep editing',
    });
  }

  return async function save(values: Values): Promise<boolean> {
    try {
      await write(values, seen.current);
      return true;
    } catch (error) {
      if (refusalCode(error) !== 'changed') {
        tries.current.push(values);
        throw error;
      }
    }
    const saved = await read();
    if (!(await isReplaceable(saved))) return false;
    seen.current = saved;
    return save(values);
  };
}
