import type { ReactElement } from 'react';
import { moderationApi } from '../../../state/api/moderation';
import type { Decision } from '../../../utils/contract/api/moderation';
import { useOverlays } from '../../ui/Overlays';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { useAction } from '../../ui/useAction';
import { DecisionRow } from './DecisionRow';

export function DecisionsScreen(): ReactElement {
  const { confirm, toast } = useOverlays();
  const [sendTakeBack] = moderationApi.useTakeBackMutation();
  const takeBack = useAction(async ({ id, suggestion_id, verdict, action }: Decision) => {
    const returns = action === 'edition' || suggestion_id !== null;
    const also =
      !suggestion_id && verdict === 'approved'
        ? ', with any that were rejected as its duplicates'
        : '';
    const text = `What it changed is undone${returns ? `, and the item returns to the queue${also}` : ''}.`;
    if (!(await confirm({ title: 'Take this decision back?', text, action: 'Take back' }))) return;
    await sendTakeBack(id).unwrap();
    toast(returns ? 'It is back in the queue' : 'It is taken back');
  });
  return (
    <Screen fixed title="History">
      <PagedList
        result={moderationApi.useDecisionsInfiniteQuery()}
        keyOf={byId}
        empty={
          <Empty title="No decisions yet" text="Every approval and rejection is recorded here." />
        }
        row={(decision) => (
          <DecisionRow decision={decision} onTakeBack={() => takeBack.run(decision)} />
        )}
      />
    </Screen>
  );
}
