import { KJUR } from 'jsrsasign';
import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';

type KeyPair = { publicKey: string; privateKey: string };
type Subject = KeyPair & { name: string };

type SigningChain = {
  rootCertificate: Buffer;
  /** Signs `payload` as the App Store does: ES256, with the chain in `x5c`. */
  signJws(payload: object): string;
};

const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = { null: {} };

export function generatePemKeyPair(type: 'ec' | 'rsa'): KeyPair {
  const { publicKey, privateKey } =
    type === 'ec'
      ? generateKeyPairSync('ec', { namedCurve: 'P-256' })
      : generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    publicKey: publicKey.export({ type: 'spki', format: 'pem' }).toString(),
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
}

function createSubject(name: string): Subject {
  return { name: `/CN=${name}`, ...generatePemKeyPair('ec') };
}

function issueCertificate(subject: Subject, issuer: Subject, extensions: object[]): Buffer {
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: issuer.name },
    subject: { str: subject.name },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.publicKey,
    ext: extensions as { extname: string }[],
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return new X509Certificate(certificate.getPEM()).raw;
}

export function encodeJwsSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Generates a root, an intermediate and a leaf with the extensions that Apple's library checks. */
export function createSigningChain(ocspUrl?: string): SigningChain {
  const root = createSubject('Test Root');
  const intermediate = createSubject('Test Intermediate');
  const leaf = createSubject('Test Leaf');
  const authority = { extname: 'basicConstraints', cA: true };
  const ocsp = ocspUrl ? [{ extname: 'authorityInfoAccess', array: [{ ocsp: ocspUrl }] }] : [];

  const rootCertificate = issueCertificate(root, root, [authority]);
  const x5c = [
    issueCertificate(leaf, intermediate, [{ extname: APPLE_LEAF_OID, extn: ASN1_NULL }, ...ocsp]),
    issueCertificate(intermediate, root, [
      authority,
      { extname: APPLE_INTERMEDIATE_OID, extn: ASN1_NULL },
      ...ocsp,
    ]),
    rootCertificate,
  ].map((certificate) => certificate.toString('base64'));

  return {
    rootCertificate,
    signJws(payload) {
      const input = `${encodeJwsSegment({ alg: 'ES256', x5c })}.${encodeJwsSegment(payload)}`;
      const key = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' } as const;
      return `${input}.${sign('sha256', Buffer.from(input), key).toString('base64url')}`;
    },
  };
}
