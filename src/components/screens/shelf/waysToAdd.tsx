import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SleeveFan } from '../../tape/SleeveFan';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/states';
import { Tappable } from '../../ui/Tappable';
import { GUTTER, themedStyles, useColors } from '../../ui/theme';

/** Straight to the camera, since that is the quickest way in. Search is one tap further. */
export function AddButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Tappable
      aria-label="Add a tape"
      onPress={() => navigation.navigate('Scan')}
      style={useStyles().floating}
    >
      <Plus size={30} color={useColors().onAccent} />
    </Tappable>
  );
}

export function EmptyShelf(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useStyles().empty}>
      <Empty
        picture={<SleeveFan />}
        title="Your shelf is empty"
        text="Scan the barcode on a box, or search for its title."
      >
        <Button
          kind="primary"
          label="Scan"
          icon={ScanBarcode}
          onPress={() => navigation.navigate('Scan')}
        />
        <Button label="Search" icon={Search} onPress={() => navigation.navigate('Search')} />
      </Empty>
      <Button
        kind="quiet"
        label="Import a spreadsheet"
        onPress={() => navigation.navigate('Import')}
      />
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  floating: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    width: 60,
    height: 60,
    borderRadius: 30,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
    boxShadow: '0 4px 18px rgba(0, 0, 0, 0.55)',
  },
  empty: { flexGrow: 1, paddingBottom: GUTTER },
}));
