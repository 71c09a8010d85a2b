import { API_LEVEL } from '../contract/api/apiLevel';

export const UPDATE_APP = 'This app is older than its server. Update the app.';
export const UPDATE_SERVER = 'The server is older than this app. Ask whoever runs it to update it.';

/** Which side is behind, in words. Null when neither is, or when the server has not answered yet. */
export function updateAdvice(serverLevel: number | null): string | null {
  if (serverLevel === null || serverLevel === API_LEVEL) return null;
  return serverLevel > API_LEVEL ? UPDATE_APP : UPDATE_SERVER;
}
