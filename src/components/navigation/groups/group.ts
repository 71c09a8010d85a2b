import type { ComponentType } from 'react';
import type { ScreenParams, ScreenProps } from '../../../utils/routes';

export type GroupName = 'everyday' | 'rare' | 'topTen';

/** Screens whose code a browser fetches together. */
export type Group = { [Name in keyof ScreenParams]?: ComponentType<ScreenProps<Name>> };
