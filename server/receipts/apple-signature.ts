import { X509Certificate } from 'node:crypto';

import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

// Apple's root signs many chains. These DER-encoded extension ids mark the one that signs for the App Store.
/** 1.2.840.113635.100.6.11.1 */
const LEAF_MARK = Buffer.from('060a2a864886f76364060b01', 'hex');
/** 1.2.840.113635.100.6.2.1 */
const INTERMEDIATE_MARK = Buffer.from('060a2a864886f76364060201', 'hex');

const signedSchema = z.looseObject({ signedDate: z.number() });

function isSignedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);
}

function isAppStoreChain(chain: X509Certificate[], rootFingerprint: string, at: number): boolean {
  const [leaf, intermediate, root] = chain;
  return (
    chain.length === 3 &&
    root.fingerprint256 === rootFingerprint &&
    isSignedBy(intermediate, root) &&
    isSignedBy(leaf, intermediate) &&
    intermediate.raw.includes(INTERMEDIATE_MARK) &&
    leaf.raw.includes(LEAF_MARK) &&
    chain.every(({ validFrom, validTo }) => Date.parse(validFrom) <= at && at <= Date.parse(validTo))
  );
}

/** The payload of a JWS that the App Store signed. Throws on any other. */
export async function readSignedByApple(jws: string, rootFingerprint: string): Promise<unknown> {
  const { x5c = [] } = decodeProtectedHeader(jws);
  const chain = x5c.map((der) => new X509Certificate(Buffer.from(der, 'base64')));
  const { payload } = await compactVerify(jws, chain[0]?.publicKey, { algorithms: ['ES256'] });
  const signed = signedSchema.parse(JSON.parse(Buffer.from(payload).toString()));
  if (!isAppStoreChain(chain, rootFingerprint, signed.signedDate)) {
    throw new Error('The certificates are not those of the App Store');
  }
  return signed;
}
