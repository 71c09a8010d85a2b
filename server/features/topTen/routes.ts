import type { Feature } from '../../http/feature';

export const topTenRoutes: Feature = async () => {};
