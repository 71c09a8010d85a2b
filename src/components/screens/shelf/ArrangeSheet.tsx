import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { type Preferences, preferred } from '../../../state/preferences';
import { type Format, FORMATS, type Sort, SORTS } from '../../../utils/shelf/arrange';
import { Button } from '../../ui/Button';
import { Chip, Segments } from '../../ui/choices';
import { Row, Section } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';

const DIRECTIONS: Record<Sort, Record<'usual' | 'reversed', string>> = {
  added: { usual: 'Newest first', reversed: 'Oldest first' },
  title: { usual: 'A to Z', reversed: 'Z to A' },
  grade: { usual: 'Best first', reversed: 'Worst first' },
};

export const orderName = ({ sort, reversed }: Preferences): string =>
  DIRECTIONS[sort][reversed ? 'reversed' : 'usual'];

export function ArrangeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { sort, reversed, formats } = useAppSelector((state) => state.preferences);
  const prefer = (changes: Partial<Preferences>): void => void dispatch(preferred(changes));
  const toggle = (format: Format): void =>
    prefer({
      formats: formats.includes(format)
        ? formats.filter((each) => each !== format)
        : [...formats, format],
    });

  return (
    <Sheet
      title="Sort and filter"
      onClose={onClose}
      footer={<Button kind="primary" label="Done" onPress={onClose} />}
    >
      <Section title="Sort by">
        <Segments
          label="Sort by"
          options={SORTS}
          value={sort}
          onChange={(sort) => prefer({ sort, reversed: false })}
        />
        <Segments
          label="Direction"
          options={DIRECTIONS[sort]}
          value={reversed ? 'reversed' : 'usual'}
          onChange={(way) => prefer({ reversed: way === 'reversed' })}
        />
      </Section>
      <Section title="Only show">
        <Row wrap>
          {(Object.keys(FORMATS) as Format[]).map((format) => (
            <Chip
              key={format}
              label={format}
              checked={formats.includes(format)}
              onPress={() => toggle(format)}
            />
          ))}
        </Row>
      </Section>
    </Sheet>
  );
}
