import { readdirSync } from 'node:fs';
import manifest from '../../package.json' with { type: 'json' };

/** The libraries that bring native code of their own. */
export const nativeLibraries: string[] = Object.keys(manifest.devDependencies).filter(
  (name) =>
    name !== 'react-native' &&
    readdirSync(`node_modules/${name}`).some((file) => file.endsWith('.podspec')),
);
