import { type ReactElement, useMemo, useState } from 'react';
import { copiesApi } from '../../../state/api/copies';
import { useShelf } from '../../../state/shelf/useShelf';
import type { FittingEditions } from '../../../utils/contract/api/bulk';
import type { Copy } from '../../../utils/contract/api/copy';
import { numeral } from '../../../utils/contract/common/phrases';
import { editionsDescribedBy } from '../../../utils/contract/tapes/sameEdition';
import { Segments } from '../../ui/choices';
import { Screen } from '../../ui/Screen';
import { Pending } from '../../ui/states';
import { FittingList } from './FittingList';
import { TITLE } from './IdentifyFrame';
import { SubmissionList } from './SubmissionList';

function Lists({ copies, fitting }: { copies: Copy[]; fitting: FittingEditions[] }): ReactElement {
  const [fits, described] = useMemo(() => {
    const open = new Map(copies.filter(({ edition }) => !edition).map((copy) => [copy.id, copy]));
    const fits = fitting.flatMap((fit) => {
      const copy = open.get(fit.copy_id);
      return copy && open.delete(copy.id) ? { ...fit, copy } : [];
    });
    // Submitting a hidden tape's edition would show it to the moderators.
    return [fits, editionsDescribedBy([...open.values()].filter(({ hidden }) => !hidden))];
  }, [copies, fitting]);
  const [tab, setTab] = useState<'fits' | 'new'>(fits.length > 0 ? 'fits' : 'new');
  const options = {
    fits: `In the catalog (${numeral(fits.length)})`,
    new: `To submit (${numeral(described.length)})`,
  };
  const tabs = <Segments label="Kind" options={options} value={tab} onChange={setTab} />;
  return tab === 'fits' ? (
    <FittingList fits={fits} tabs={tabs} />
  ) : (
    <SubmissionList submissions={described} tabs={tabs} />
  );
}

export function IdentifyManyScreen(): ReactElement {
  const shelf = useShelf();
  const fitting = copiesApi.useFittingEditionsQuery();
  if (shelf.currentData && fitting.currentData)
    return <Lists copies={shelf.currentData} fitting={fitting.currentData.items} />;
  return (
    <Screen title={TITLE}>
      <Pending result={shelf.currentData ? fitting : shelf} />
    </Screen>
  );
}
