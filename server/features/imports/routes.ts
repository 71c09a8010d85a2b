import type { Feature } from '../../http/feature';

export const importRoutes: Feature = async () => {};
