import { StackActions, useNavigation } from '@react-navigation/native';
import { pick } from '../../utils/contract/fields/fieldTable';
import type { Choice, SearchPurpose } from '../../utils/routes';

type Choose = (choice: Choice, how?: 'push' | 'replace') => void;

/** Ends a search for an edition, on the form of the copy that is being changed or of a new one. */
export function useChooseEdition({ copyId, barcode }: SearchPurpose): Choose {
  const navigation = useNavigation();
  return (choice, how = 'push') =>
    navigation.dispatch(
      copyId
        ? StackActions.popTo('EditCopy', { ...pick(choice, ['movieId', 'editionId']), copyId })
        : StackActions[how]('AddCopy', { barcode, ...choice }),
    );
}
