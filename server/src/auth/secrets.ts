import { createHash, randomBytes } from 'node:crypto';

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** SHA-256 in base64url, which is also PKCE's S256 transform. */
export function digest(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}
