import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Decision } from '../../../utils/contract/api/moderation';
import { joined } from '../../../utils/contract/common/phrases';
import { timeAgo } from '../../../utils/dates';
import { editionName } from '../../../utils/text/tapeText';
import { ChangeLines } from '../../tape/ChangeLines';
import { Chip } from '../../ui/choices';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { nameOf } from './Contributor';

interface Props {
  decision: Decision;
  onTakeBack: () => void;
}

const ACTS: Partial<Record<string, string>> = {
  edition_merge: 'Editions merged',
  edition_retire: 'Edition retired',
  movie_merge: 'Films merged',
  movie_rename: 'Film renamed',
  review_remove: 'Review removed',
  user_suspend: 'Account suspended',
  report_dismiss: 'Report dismissed',
};

export function DecisionRow({ decision, onTakeBack }: Props): ReactElement {
  const navigation = useNavigation();
  const { edition, verdict, proposal, taken_back_at, take_back_obstacle: obstacle } = decision;
  const act = ACTS[decision.action];
  const quote = proposal?.reason ?? decision.quote;
  const people = [
    (proposal ?? !act) && `Sent by ${nameOf(decision.author)}`,
    `${act && !proposal ? 'Done' : verdict} by ${decision.by_operator ? 'the operator' : nameOf(decision.moderator)}, ${timeAgo(decision.created_at)}`,
  ];
  return (
    <ListRow
      title={(edition?.movie ?? decision.before.movie)?.title ?? nameOf(decision.person)}
      detail={edition ? editionName(edition) : undefined}
      onPress={
        edition ? () => navigation.navigate('Edition', { editionId: edition.id }) : undefined
      }
      actions={!taken_back_at && !obstacle && <Chip label="Take back" onPress={onTakeBack} />}
    >
      <Text variant="label" tone={verdict === 'approved' ? 'good' : 'danger'}>
        {joined(
          act ?? `${decision.suggestion_id ? 'Suggestion' : 'Edition'} ${verdict}`,
          decision.note,
        )}
      </Text>
      <ChangeLines
        target_type={decision.action}
        {...(verdict === 'rejected' && proposal ? proposal : decision)}
      />
      {quote ? <Text variant="small">“{quote}”</Text> : null}
      <Text variant="caption" tone="muted">
        {joined(...people)}
      </Text>
      {taken_back_at && (
        <Text variant="label" tone="accentText">
          Taken back{decision.taken_back_by && ` by ${decision.taken_back_by.username}`},{' '}
          {timeAgo(taken_back_at)}
        </Text>
      )}
      {obstacle && !taken_back_at && (
        <Text variant="caption" tone="muted">
          It can’t be taken back. {obstacle}
        </Text>
      )}
    </ListRow>
  );
}
