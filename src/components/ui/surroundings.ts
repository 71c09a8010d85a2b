import { type Context, createContext } from 'react';

/** Whether the device has a connection. */
export const IsOnline: Context<boolean> = createContext(true);

/** True for the screens that wait under Sign in after their session has ended. */
export const IsLocked: Context<boolean> = createContext(false);
