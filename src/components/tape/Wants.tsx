import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { joined } from '../../utils/contract/common/phrases';
import type { Want } from '../../utils/contract/api/want';
import { ON_WANT_LIST, wantDetail } from '../../utils/shelf/wanted';
import { titleWithYear } from '../../utils/text/tapeText';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Poster } from './Poster';

export function WantRow({ want, onPress }: { want: Want; onPress?: () => void }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={titleWithYear(want.movie)}
      detail={wantDetail(want)}
      leading={<Poster movie={want.movie} width={32} />}
      onPress={onPress ?? (() => navigation.navigate('Want', { wantId: want.id }))}
    />
  );
}

const MOST_SHOWN = 3;

/** Says that something is on the want list. It shows nothing when there are no wants. */
export function WantNotices({ wants }: { wants: Want[] }): ReactElement[] {
  const navigation = useNavigation();
  return wants.slice(0, MOST_SHOWN).map((want) => (
    <Notice
      key={want.id}
      kind="warning"
      text={ON_WANT_LIST}
      action={{ label: 'Open', onPress: () => navigation.navigate('Want', { wantId: want.id }) }}
    >
      <Text variant="small" numberOfLines={3}>
        {joined(titleWithYear(want.movie), wantDetail(want))}
      </Text>
    </Notice>
  ));
}
