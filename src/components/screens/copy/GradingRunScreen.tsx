import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, use, useState } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { useArrangedShelf } from '../../../state/shelf/useArrangedShelf';
import { useShelf } from '../../../state/shelf/useShelf';
import type { Copy } from '../../../utils/contract/api/copy';
import { numeral } from '../../../utils/contract/common/phrases';
import { COPY_FIELDS } from '../../../utils/contract/fields/copyFields';
import { pick } from '../../../utils/contract/fields/fieldTable';
import { GRADE_FIELDS, type GradeField } from '../../../utils/contract/tapes/grade';
import type { ScreenProps } from '../../../utils/routes';
import { SleeveFan } from '../../tape/SleeveFan';
import { TableField } from '../../tape/TableField';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { ScreenFor } from '../../ui/ScreenFor';
import { Empty } from '../../ui/states';
import { SubmitButton } from '../../ui/SubmitButton';
import { IsLocked } from '../../ui/surroundings';
import { Text } from '../../ui/Text';
import { themedStyles, WIDTHS } from '../../ui/theme';
import { useAction, useSubmit } from '../../ui/useAction';
import { useKeys } from '../../ui/useKeys';
import { DISCARD_QUESTION, useLeaveGuard } from '../../ui/useLeaveGuard';
import { type CopyForm, OverallGrade, useCopyForm } from './CopyFields';
import { CopyHeading } from './CopyHeading';
import { useSaveCopy } from './useSaveCopy';

type Move = (step: 1 | -1) => void;

const RUN_FIELDS = [...GRADE_FIELDS, 'mold'] as const;

/** At a desk, each digit grades one part and moves to the next. Returns the part that is next. */
function useGradeKeys(form: CopyForm, onEnter: () => void): GradeField | undefined {
  const isListening = useIsFocused() && !use(IsLocked);
  const [at, setAt] = useState(0);
  useKeys((key) => {
    if (!isListening || !/^([\dn]|Enter|ArrowUp|ArrowDown)$/.test(key)) return false;
    const name = GRADE_FIELDS[at];
    if (key === 'Enter') onEnter();
    else setAt(Math.min(Math.max(at + (key === 'ArrowUp' ? -1 : 1), 0), GRADE_FIELDS.length));
    if (name && key.length === 1)
      form.setValue(name, key === 'n' ? null : Number(key) || 10, { shouldDirty: true });
    return true;
  });
  return GRADE_FIELDS[at];
}

interface Props {
  copy: Copy;
  place: number;
  total: number;
  move: Move;
}

function TapeToGrade({ copy, place, total, move }: Props): ReactElement {
  const styles = useStyles();
  const { confirm } = useOverlays();
  const form = useCopyForm(copy);
  const { isDirty } = form.formState;
  useLeaveGuard(isDirty);
  const saveCopy = useSaveCopy(copy);
  const save = useSubmit(form, async (values) => {
    if (await saveCopy(pick(values, RUN_FIELDS))) move(1);
  });
  const pass = useAction(
    async (step: 1 | -1) => (!isDirty || (await confirm(DISCARD_QUESTION))) && move(step),
  );
  const nextPart = useGradeKeys(form, save.run);
  const isAtDesk = useWindowDimensions().width > WIDTHS.reading && Platform.OS === 'web';

  const common = { control: form.control, table: COPY_FIELDS };
  return (
    <Screen
      title={`Grading ${numeral(place + 1)} of ${numeral(total)}`}
      actions={<TableField {...common} name="mold" />}
      footer={
        <>
          <OverallGrade form={form} />
          <SubmitButton label="Save and next" action={save}>
            <Button
              repeats
              label="Back one"
              disabled={place === 0 || save.busy}
              onPress={() => pass.run(-1)}
            />
            <Button repeats label="Skip" disabled={save.busy} onPress={() => pass.run(1)} />
          </SubmitButton>
        </>
      }
    >
      <CopyHeading {...copy} />
      {isAtDesk && (
        <Text variant="small" tone="muted">
          Type a digit for each part: 0 is 10, and n is N/A. The arrow keys move, and Enter saves.
        </Text>
      )}
      <Stack gap={6}>
        {GRADE_FIELDS.map((name) => (
          <View key={name} style={isAtDesk && [styles.part, name === nextPart && styles.nextPart]}>
            <TableField {...common} name={name} />
          </View>
        ))}
      </Stack>
    </Screen>
  );
}

function GradingRun({ query }: { query: string }): ReactElement {
  const navigation = useNavigation();
  const shelf = useAppSelector((state) => state.shelf.copies);
  // Fixed at the start: grading a tape may take it out of the view, or move it.
  const { matches } = useArrangedShelf(query);
  const [run] = useState(matches);
  const [place, setPlace] = useState(0);
  const listed = run[place];
  if (listed) {
    const copy = shelf.find(({ id }) => id === listed.id) ?? listed;
    return (
      <TapeToGrade
        key={copy.id}
        copy={copy}
        place={place}
        total={run.length}
        move={(step) => setPlace(place + step)}
      />
    );
  }
  return (
    <Screen title="Grading">
      <Empty
        picture={<SleeveFan />}
        title={run.length > 0 ? 'That was the last tape' : 'No tapes to grade'}
      >
        {run.length > 0 && <Button label="Back one" onPress={() => setPlace(place - 1)} />}
        <Button kind="primary" label="Done" onPress={() => navigation.goBack()} />
      </Empty>
    </Screen>
  );
}

export function GradingRunScreen({ route: { params } }: ScreenProps<'GradingRun'>): ReactElement {
  return (
    <ScreenFor title="Grading" result={useShelf()}>
      {() => <GradingRun query={params?.query ?? ''} />}
    </ScreenFor>
  );
}

const useStyles = themedStyles((colors) => ({
  part: { paddingLeft: 10, borderLeftWidth: 3, borderColor: 'transparent' },
  nextPart: { borderColor: colors.accent },
}));
