import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { conductApi } from '../../../state/api/conduct';
import { useMe } from '../../../state/hooks';
import { newReport } from '../../../utils/contract/api/report';
import type { ScreenProps } from '../../../utils/routes';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/choices';
import { Field } from '../../ui/Field';
import { Row } from '../../ui/layout';
import { useOverlays } from '../../ui/Overlays';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { useSubmit } from '../../ui/useAction';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { SANCTIONS, SanctionSheet } from './SanctionSheet';

const reasonForm = newReport.pick({ reason: true });
const OF_PEOPLE = ['Abuse or hate', 'Spam or an advert', 'Explicit or illegal'];
const OF_CATALOG = ['Not a real release', ...OF_PEOPLE];
const TARGETS: Partial<Record<string, [title: string, reasons: string[]]>> = {
  review: ['Report this review', OF_PEOPLE],
  user: ['Report this collector', OF_PEOPLE],
  edition: ['Report this edition', OF_CATALOG],
  movie: ['Report this title', OF_CATALOG],
};

export function ReportScreen({ route: { params } }: ScreenProps<'Report'>): ReactElement {
  const { target_type, target_id } = params;
  const [title, reasons] = TARGETS[target_type] ?? ['Report', []];
  const navigation = useNavigation();
  const { toast } = useOverlays();
  const [id] = useState(() => uuid());
  const [isActing, setActing] = useState(false);
  const [report] = conductApi.useReportMutation();
  const form = useForm({ resolver: zodResolver(reasonForm), defaultValues: { reason: '' } });
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const sanction =
    useMe().is_moderator && (target_type === 'review' || target_type === 'user') && target_type;

  function leave(): void {
    allowLeaving();
    navigation.goBack();
  }
  const submit = useSubmit(form, async ({ reason }) => {
    await report({ id, target_type, target_id, reason }).unwrap();
    toast('Sent to the moderators');
    leave();
  });
  return (
    <Screen title={title} footer={<SubmitButton label="Send report" action={submit} />}>
      <Row wrap>
        {reasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </Row>
      <Field
        control={form.control}
        name="reason"
        label="Reason"
        multiline
        hint="Moderators read it. Whoever it is about is never told who sent it."
      />
      {sanction && (
        <Button kind="danger" label={SANCTIONS[sanction].name} onPress={() => setActing(true)} />
      )}
      {sanction && isActing && (
        <SanctionSheet
          kind={sanction}
          id={target_id}
          onClose={() => setActing(false)}
          onDone={leave}
        />
      )}
    </Screen>
  );
}
