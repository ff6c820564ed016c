import { generateKeyPairSync, sign, X509Certificate, type KeyObject } from 'node:crypto';
import jsrsasign from 'jsrsasign';

/** The marker extensions that Apple's library requires on the intermediate and the leaf. */
const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';

/** Returns a compact JWS. The key's type selects ES256 or RS256. */
export function signToken(privateKey: KeyObject, header: object, payload: object) {
  const alg = privateKey.asymmetricKeyType === 'ec' ? 'ES256' : 'RS256';
  const content = [{ alg, ...header }, payload]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = sign('sha256', Buffer.from(content), {
    key: privateKey,
    dsaEncoding: 'ieee-p1363',
  });
  return `${content}.${signature.toString('base64url')}`;
}

function createCertificate(name: string, extensions: object[], issuer?) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '20991231000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: (issuer?.privateKey ?? privateKey).export({ type: 'pkcs8', format: 'pem' }),
  });
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw };
}

/** Creates a root, intermediate and leaf shaped like the App Store's, with new keys. */
export function createCertificateChain() {
  const authority = { extname: 'basicConstraints', cA: true };
  const createMarker = (oid) => ({ extname: oid, extn: '0500' });
  const root = createCertificate('Test Root', [authority]);
  const intermediate = createCertificate(
    'Test Intermediate',
    [authority, createMarker(APPLE_INTERMEDIATE_OID)],
    root,
  );
  const leaf = createCertificate('Test Leaf', [createMarker(APPLE_LEAF_OID)], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    rootCertificate: root.der,
    signPayload: (payload: object) =>
      signToken(leaf.privateKey, { x5c }, { signedDate: Date.now(), ...payload }),
  };
}
