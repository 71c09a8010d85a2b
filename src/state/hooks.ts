import { useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Me } from '../utils/contract/account';
import { accountOf } from './session';
import type { AppStore, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** For screens that exist only while signed in. It holds for the moment in which they close. */
export function useMe(): Me {
  const user = useAppSelector(accountOf);
  const last = useRef(user);
  if (user) last.current = user;
  return last.current as Me;
}
