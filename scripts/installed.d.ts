export function findProgram(...names: string[]): string | undefined;
export function findChromium(): string | undefined;
export function canRun(check: string, ...programs: string[]): boolean;
