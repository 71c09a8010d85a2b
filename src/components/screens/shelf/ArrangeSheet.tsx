import { type ReactElement, useMemo, useState } from 'react';
import { useAppSelector } from '../../../state/hooks';
import { usePreferences } from '../../../state/shelf/usePreferences';
import { mapTable, namesOf, pick } from '../../../utils/contract/fields/fieldTable';
import { LIMITS } from '../../../utils/contract/fields/limits';
import { foldText } from '../../../utils/contract/titles/fold';
import { filingKey } from '../../../utils/shelf/copyKeys';
import { type Facet, FACETS, SWITCHES, tallyOf } from '../../../utils/shelf/filters';
import { type Sort, SORTS } from '../../../utils/shelf/sorts';
import { toggled } from '../../../utils/toggled';
import { GradeInput } from '../../tape/GradeInput';
import { Button } from '../../ui/Button';
import { Chip, Segments } from '../../ui/choices';
import { SearchField } from '../../ui/Field';
import { Fold } from '../../ui/Fold';
import { Row, Section, Stack } from '../../ui/layout';
import { Sheet } from '../../ui/sheets/Sheet';
import { Text } from '../../ui/Text';

const OFFERED_SORTS: Sort[][] = [
  ['added', 'title', 'grade'],
  ['year', 'price_paid', 'location'],
];
const OFFERED_FACETS: Facet[] = ['location', 'tag', 'distributor', 'decade'];
// These are offered only once a tape has them.
const RARE = ['video_standard', 'tape_count', 'also_contains', 'hidden'];
const MOST_CHOICES = 24;

function FacetChoices({ facet }: { facet: Facet }): ReactElement {
  const [{ facets }, prefer] = usePreferences();
  const copies = useAppSelector((state) => state.shelf.copies);
  const values = useMemo(() => tallyOf(copies, facet).map(({ value }) => value), [copies, facet]);
  const [text, setText] = useState('');
  const shown = values
    .filter((value) => foldText(value).includes(foldText(text)))
    .slice(0, MOST_CHOICES)
    .sort((a, b) => (filingKey(a) < filingKey(b) ? -1 : 1));
  const { label } = FACETS[facet];
  return (
    <Section title={label}>
      {values.length > MOST_CHOICES && (
        <SearchField label={`Find a ${label.toLowerCase()}`} value={text} onChange={setText} />
      )}
      {values.length === 0 && <Text tone="muted">None of your tapes has one yet.</Text>}
      <Row wrap>
        {shown.map((value) => {
          const others = facets.filter(
            (each) => each.facet !== facet || filingKey(each.value) !== filingKey(value),
          );
          const checked = others.length < facets.length;
          return (
            <Chip
              key={value}
              label={value}
              checked={checked}
              onPress={() => prefer({ facets: checked ? others : [...facets, { facet, value }] })}
            />
          );
        })}
      </Row>
    </Section>
  );
}

function GradeRange(): ReactElement {
  const [{ grades }, prefer] = usePreferences();
  const { from, to } = grades ?? { from: LIMITS.grade.min, to: LIMITS.grade.max };
  return (
    <Stack gap={0}>
      <GradeInput
        required
        label="From grade"
        hint=""
        value={grades && from}
        onChange={(low) => prefer({ grades: { from: low ?? from, to: Math.max(low ?? to, to) } })}
      />
      <GradeInput
        required
        label="To grade"
        hint=""
        value={grades && to}
        onChange={(high) =>
          prefer({ grades: { from: Math.min(high ?? from, from), to: high ?? to } })
        }
      />
    </Stack>
  );
}

export function ArrangeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [{ sort, reversed, formats, facets, grades }, prefer] = usePreferences();
  const copies = useAppSelector((state) => state.shelf.copies);
  const inUse = useMemo(
    () =>
      namesOf(
        SWITCHES,
        ({ about, test }) => !RARE.includes(about) || copies.some((copy) => test(copy, copies)),
      ),
    [copies],
  );
  const [usual, reverse] = SORTS[sort].directions;
  return (
    <Sheet
      title="Sort and filter"
      onClose={onClose}
      footer={<Button kind="primary" label="Done" onPress={onClose} />}
    >
      <Section title="Sort by">
        {OFFERED_SORTS.map((sorts) => (
          <Segments
            key={sorts[0]}
            label="Sort by"
            options={mapTable(pick(SORTS, sorts), ({ label }) => label)}
            value={sort}
            onChange={(sort) => prefer({ sort, reversed: false })}
          />
        ))}
        <Segments
          label="Direction"
          options={{ usual, reverse }}
          value={reversed ? 'reverse' : 'usual'}
          onChange={(way) => prefer({ reversed: way === 'reverse' })}
        />
      </Section>
      <Section title="Only show">
        <Row wrap>
          {inUse.map((name) => (
            <Chip
              key={name}
              label={SWITCHES[name].label}
              checked={formats.includes(name)}
              onPress={() => prefer({ formats: [...toggled(new Set(formats), name)] })}
            />
          ))}
        </Row>
      </Section>
      <Stack gap={0}>
        {OFFERED_FACETS.map((facet) => (
          <Fold
            key={facet}
            label={FACETS[facet].label}
            isInUse={facets.some((each) => each.facet === facet)}
          >
            <FacetChoices facet={facet} />
          </Fold>
        ))}
        <Fold label="Grade range" isInUse={grades !== null}>
          <GradeRange />
        </Fold>
      </Stack>
    </Sheet>
  );
}
