import type { ComponentType } from 'react';
import type { ScreenParams } from '../../../utils/routes';
import { EVERYDAY } from './everyday';
import type { GroupName } from './group';
import { RARE } from './rare';
import { TOP_TEN } from './topTen';

const GROUPS = { everyday: EVERYDAY, rare: RARE, topTen: TOP_TEN };

export const screenIn = (group: GroupName, name: keyof ScreenParams): ComponentType<object> =>
  GROUPS[group][name] as ComponentType<object>;
