import { useAppDispatch, useAppSelector } from '../hooks';
import { type Preferences, preferred } from './preferences';

export function usePreferences(): [Preferences, (changes: Partial<Preferences>) => void] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector((state) => state.preferences),
    (changes) => void dispatch(preferred(changes)),
  ];
}
