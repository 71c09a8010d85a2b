import type { ReactElement } from 'react';
import type { Vcr } from '../../../utils/contract/api/vcr';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

export function VcrRow({ vcr, onPress }: { vcr: Vcr; onPress?: () => void }): ReactElement {
  return (
    <ListRow
      title={`${vcr.brand} ${vcr.model}`.trim()}
      trailing={
        vcr.hifi ? (
          <Text variant="osd" tone="accentText">
            Hi-Fi
          </Text>
        ) : undefined
      }
      onPress={onPress}
    >
      {vcr.notes ? (
        <Text variant="small" tone="muted">
          {vcr.notes}
        </Text>
      ) : null}
    </ListRow>
  );
}
