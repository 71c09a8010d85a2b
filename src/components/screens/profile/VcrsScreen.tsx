import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useMe } from '../../../state/hooks';
import { useVcrsOf } from '../../../state/profile/profileHooks';
import { Button } from '../../ui/Button';
import { byId, PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Empty } from '../../ui/states';
import { VcrRow } from './VcrRow';

export function VcrsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      fixed
      title="VCRs"
      footer={
        <Button kind="primary" label="Add a VCR" onPress={() => navigation.navigate('Vcr')} />
      }
    >
      <PagedList
        result={useVcrsOf(useMe().id)}
        keyOf={byId}
        row={(vcr) => (
          <VcrRow vcr={vcr} onPress={() => navigation.navigate('Vcr', { vcrId: vcr.id })} />
        )}
        empty={
          <Empty
            title="No VCRs yet"
            text="List what you play your tapes on. Other collectors can see this list."
          />
        }
      />
    </Screen>
  );
}
