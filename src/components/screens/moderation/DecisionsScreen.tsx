import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { moderationApi } from '../../../state/api/moderation';
import { timeAgo } from '../../../utils/dates';
import { joined } from '../../../utils/text/phrases';
import { editionName } from '../../../utils/text/tapeText';
import { ChangeLines } from '../../tape/ChangeLines';
import { Chip } from '../../ui/choices';
import { ListRow } from '../../ui/ListRow';
import { useOverlays } from '../../ui/Overlays';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { nameOf } from './Contributor';

export function DecisionsScreen(): ReactElement {
  const navigation = useNavigation();
  const { confirm, toast } = useOverlays();
  const [sendTakeBack] = moderationApi.useTakeBackMutation();
  const takeBack = useAction(async (id: string) => {
    const text = 'What it changed is undone, and the item returns to the queue.';
    if (!(await confirm({ title: 'Take this decision back?', text, action: 'Take back' }))) return;
    await sendTakeBack(id).unwrap();
    toast('It is back in the queue');
  });
  return (
    <Screen fixed title="Decisions">
      <PagedList
        result={moderationApi.useDecisionsInfiniteQuery()}
        keyOf={byId}
        empty={
          <Empty title="No decisions yet" text="Every approval and rejection is recorded here." />
        }
        row={({ edition, verdict, ...decision }) => (
          <ListRow
            title={edition.movie.title}
            detail={editionName(edition)}
            onPress={() => navigation.navigate('Edition', { editionId: edition.id })}
            actions={
              decision.taken_back_at ? (
                <Text variant="label" tone="muted">
                  Taken back
                </Text>
              ) : (
                <Chip label="Take back" onPress={() => takeBack.run(decision.id)} />
              )
            }
          >
            <Text variant="label" tone={verdict === 'approved' ? 'good' : 'danger'}>
              {joined(
                `${decision.suggestion_id ? 'Suggestion' : 'Edition'} ${verdict}`,
                decision.note,
              )}
            </Text>
            <ChangeLines {...decision} />
            <Text variant="caption" tone="muted">
              {joined(nameOf(decision.moderator), timeAgo(decision.created_at))}
            </Text>
          </ListRow>
        )}
      />
    </Screen>
  );
}
