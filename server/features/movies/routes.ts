import type { Feature } from '../../http/feature';

export const movieRoutes: Feature = async () => {};
