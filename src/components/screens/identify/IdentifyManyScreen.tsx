import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { copiesApi } from '../../../state/api/copies';
import { useUndo } from '../../../state/changes/useUndo';
import { useShelf } from '../../../state/shelf/useShelf';
import type { FittingEditions } from '../../../utils/contract/api/bulk';
import type { Copy } from '../../../utils/contract/api/copy';
import { numeral } from '../../../utils/contract/common/phrases';
import { editionsDescribedBy } from '../../../utils/contract/tapes/sameEdition';
import { Segments } from '../../ui/choices';
import { Screen } from '../../ui/Screen';
import { Pending } from '../../ui/states';
import { type Done, UndoNotice } from '../../ui/UndoNotice';
import { FittingList } from './FittingList';
import { TITLE } from './IdentifyFrame';
import { SubmissionList } from './SubmissionList';

function Lists({ copies, fitting }: { copies: Copy[]; fitting: FittingEditions[] }): ReactElement {
  const [fits, described] = useMemo(() => {
    const open = new Map(copies.filter(({ edition }) => !edition).map((copy) => [copy.id, copy]));
    const fits = fitting.flatMap((fit) => {
      const copy = open.get(fit.copy_id);
      if (!fit.disagrees) open.delete(fit.copy_id);
      return copy ? { ...fit, copy } : [];
    });
    // Submitting a hidden tape's edition would show it to the moderators.
    return [fits, editionsDescribedBy([...open.values()].filter(({ hidden }) => !hidden))];
  }, [copies, fitting]);
  const [tab, setTab] = useState<'fits' | 'new'>(fits.length > 0 ? 'fits' : 'new');
  const options = {
    fits: `In the catalog (${numeral(fits.length)})`,
    new: `To submit (${numeral(described.length)})`,
  };
  const [done, setDone] = useState<Done>();
  const undo = useUndo();
  const tabs = (
    <>
      <Segments label="Kind" options={options} value={tab} onChange={setTab} />
      {done && <UndoNotice done={done} undo={undo} onChange={setDone} />}
    </>
  );
  return tab === 'fits' ? (
    <FittingList fits={fits} tabs={tabs} onDone={setDone} />
  ) : (
    <SubmissionList
      submissions={described}
      doubtful={fits.map(({ copy }) => copy.id)}
      tabs={tabs}
      onDone={setDone}
    />
  );
}

export function IdentifyManyScreen(): ReactElement {
  const shelf = useShelf();
  const fitting = copiesApi.useFittingEditionsInfiniteQuery();
  const { currentData, hasNextPage, isFetching, error, fetchNextPage } = fitting;
  // Until the last page, a tape that fits an edition would seem to need a new one.
  useEffect(() => {
    if (hasNextPage && !isFetching && !error) void fetchNextPage();
  }, [currentData, hasNextPage, isFetching, error, fetchNextPage]);
  const fits = useMemo(() => currentData?.pages.flatMap(({ items }) => items), [currentData]);

  if (shelf.currentData && fits && !hasNextPage)
    return <Lists copies={shelf.currentData} fitting={fits} />;
  return (
    <Screen title={TITLE}>
      <Pending result={shelf.currentData ? fitting : shelf} />
    </Screen>
  );
}
