import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { conductApi, type Sanction } from '../../../state/api/conduct';
import { joined } from '../../../utils/contract/common/phrases';
import type { OpenReport } from '../../../utils/contract/api/report';
import { timeAgo } from '../../../utils/dates';
import { Chip } from '../../ui/choices';
import { Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { useOverlays } from '../../ui/Overlays';
import { byId, PagedList } from '../../ui/PagedList';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { nameOf } from './Contributor';
import { SANCTIONS, SanctionSheet } from './SanctionSheet';

interface Act {
  kind: Sanction;
  id: string;
}

function ReportRow({
  report,
  onAct,
}: {
  report: OpenReport;
  onAct: (act: Act) => void;
}): ReactElement {
  const { target_type, target_id, person, movie, quote } = report;
  const navigation = useNavigation();
  const { toast } = useOverlays();
  const [dismissReport] = conductApi.useDismissReportMutation();
  const dismiss = useAction(async () => {
    await dismissReport(report.id).unwrap();
    toast('The report is dismissed');
  });
  const kind = { review: 'Review', user: 'Collector', edition: 'Edition', movie: 'Title' }[
    target_type
  ];

  function open(): void {
    if (target_type === 'edition') navigation.navigate('Edition', { editionId: target_id });
    else if (movie) navigation.navigate('Movie', { movieId: movie.id });
    else if (person) navigation.navigate('Profile', { userId: person.id });
  }
  return (
    <ListRow title={joined(kind, person?.username)} detail={movie?.title}>
      <Stack gap={8}>
        {quote && quote !== movie?.title ? <Text>“{quote}”</Text> : null}
        <Text variant="label" tone="danger">
          {report.reason}
        </Text>
        <Text variant="caption" tone="muted">
          Reported by {nameOf(report.reporter)}, {timeAgo(report.created_at)}
        </Text>
        <Row wrap>
          <Chip label="Open" onPress={open} />
          <Chip label="Dismiss" onPress={dismiss.run} />
          {target_type === 'review' && (
            <Chip
              label={SANCTIONS.review.name}
              onPress={() => onAct({ kind: 'review', id: target_id })}
            />
          )}
          {person && report.can_suspend && (
            <Chip
              label={SANCTIONS.user.name}
              onPress={() => onAct({ kind: 'user', id: person.id })}
            />
          )}
        </Row>
      </Stack>
    </ListRow>
  );
}

export function OpenReports({ empty }: { empty: ReactElement }): ReactElement {
  const [act, setAct] = useState<Act>();
  const close = (): void => setAct(undefined);
  return (
    <>
      <PagedList
        result={conductApi.useOpenReportsInfiniteQuery()}
        keyOf={byId}
        empty={empty}
        row={(report) => <ReportRow key={report.id} report={report} onAct={setAct} />}
      />
      {act && <SanctionSheet {...act} onClose={close} onDone={close} />}
    </>
  );
}
