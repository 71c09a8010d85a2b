import { createHash, randomBytes, randomInt } from 'node:crypto';

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

export function newSessionToken(): { token: string; hash: string } {
  const token = randomBytes(32).toString('base64url');
  return { token, hash: hashSecret(token) };
}

// No 0, 1, I, L or O: the code is read out and typed.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export function hashCode(code: string): string {
  return hashSecret(code.toUpperCase().replace(/[\s-]/g, ''));
}

export function newCode(): { code: string; hash: string } {
  const character = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
  const group = (): string => Array.from({ length: 4 }, character).join('');
  const code = Array.from({ length: 4 }, group).join('-');
  return { code, hash: hashCode(code) };
}
