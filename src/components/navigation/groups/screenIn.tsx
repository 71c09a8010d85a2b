import type { ComponentType } from 'react';
import type { ScreenParams } from '../../../utils/routes';
import { EVERYDAY } from './everyday';
import type { GroupName } from './group';
import { RARE } from './rare';
import { TOP_TEN } from './topTen';

const GROUPS = { everyday: EVERYDAY, rare: RARE, topTen: TOP_TEN };

export const screenIn = (group: GroupName, name: keyof ScreenParams): ComponentType<object> =>
  GROUPS[group][name] as ComponentType<object>;
/** False if it could not be fetched. A phone has every group in its bundle. */
export const loadGroup = (group: GroupName): Promise<boolean> => Promise.resolve(group in GROUPS);
