import type { KeyObject } from 'node:crypto';

import { type JWTHeaderParameters, type JWTPayload, SignJWT } from 'jose';

/** A short-lived token with which the API proves to Apple or Google who it is. */
export function signForVendor(
  claims: JWTPayload,
  header: JWTHeaderParameters,
  key: KeyObject,
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader(header)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(key);
}
