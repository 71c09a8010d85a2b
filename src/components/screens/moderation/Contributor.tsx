import type { ReactElement } from 'react';
import type { UserRef } from '../../../utils/contract/api/account';
import type { ContributorRecord } from '../../../utils/contract/api/moderation';
import { timeAgo } from '../../../utils/dates';
import { Text } from '../../ui/Text';

export const OWN_ITEM = 'You submitted this, so another moderator is needed.';

export const nameOf = (user?: UserRef | null): string => user?.username ?? 'A former member';

interface Props {
  user: UserRef | null;
  record: ContributorRecord;
  at: string;
}

export function Contributor({ user, record, at }: Props): ReactElement {
  return (
    <>
      <Text variant="small" tone="muted">
        {nameOf(user)}, {timeAgo(at)}
      </Text>
      <Text variant="small" tone="muted">
        {record.approved} approved · {record.rejected} rejected
      </Text>
    </>
  );
}
