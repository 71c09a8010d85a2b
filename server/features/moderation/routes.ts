import type { Feature } from '../../http/feature';

export const moderationRoutes: Feature = async () => {};
