import { useDispatch, useSelector } from 'react-redux';
import type { Me } from '../utils/contract/api/account';
import { accountOf } from './account/session';
import type { AppStore, RootState } from './store';
import { useLastKnown } from './forms/useLastKnown';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** For screens that exist only while signed in. It holds for the moment in which they close. */
export function useMe(): Me {
  return useLastKnown(useAppSelector(accountOf)) as Me;
}
