import type { Feature } from '../../http/feature';

export const reviewRoutes: Feature = async () => {};
