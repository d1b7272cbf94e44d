import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { addYears } from 'date-fns/addYears';
import { CompactSign } from 'jose';
import { X509Certificate } from 'node:crypto';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);
const APP_STORE_INTERMEDIATE = '1.2.840.113635.100.6.2.1';
const APP_STORE_LEAF = '1.2.840.113635.100.6.11.1';

interface Holder {
  name: string;
  keys: CryptoKeyPair;
  der: Buffer;
}

export interface SigningChain {
  rootFingerprint: string;
  x5c: string[];
  sign(payload: object, x5c?: string[]): Promise<string>;
}

async function issue(name: string, issuer: Holder | null, extensions: Extension[]): Promise<Holder> {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: addYears(Date.now(), -1),
    notAfter: addYears(Date.now(), 1),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions,
  });
  return { name, keys, der: Buffer.from(certificate.rawData) };
}

/** A new root, intermediate and leaf, shaped like the App Store's. */
export async function createSigningChain(leafMark: string = APP_STORE_LEAF): Promise<SigningChain> {
  const authority = new BasicConstraintsExtension(true, undefined, true);
  const root = await issue('Local root', null, [authority]);
  const intermediate = await issue('Local intermediate', root, [
    authority,
    new Extension(APP_STORE_INTERMEDIATE, false, DER_NULL),
  ]);
  const leaf = await issue('Local store', intermediate, [new Extension(leafMark, false, DER_NULL)]);
  const chain = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    rootFingerprint: new X509Certificate(root.der).fingerprint256,
    x5c: chain,
    sign: (payload, x5c = chain) =>
      new CompactSign(Buffer.from(JSON.stringify({ signedDate: Date.now(), ...payload })))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.keys.privateKey),
  };
}
