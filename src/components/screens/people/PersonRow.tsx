import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { UserRef } from '../../../utils/contract/api/account';
import { Avatar } from '../../ui/Avatar';
import { ListRow } from '../../ui/ListRow';

export function PersonRow({ user, actions }: { user: UserRef; actions?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      title={user.username}
      leading={<Avatar username={user.username} />}
      actions={actions}
      onPress={() => navigation.navigate('Profile', { userId: user.id })}
    />
  );
}
