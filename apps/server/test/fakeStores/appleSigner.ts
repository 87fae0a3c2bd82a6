import { KJUR } from 'jsrsasign';
import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';

/** Apple's library asks for these two extensions, which mark Apple's own certificates. */
const INTERMEDIATE_MARK = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_MARK = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY = { extname: 'basicConstraints', cA: true };

/** Within the certificates' life. They have expired since, as those of an old purchase have. */
export const SIGNED_AT = Date.parse('2024-06-01T00:00:00Z');

interface Certificate {
  name: string;
  der: Buffer;
  privateKey: string;
}

function certify(
  name: string,
  extensions: { extname: string }[],
  issuer?: Certificate,
): Certificate {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '240101000000Z',
    notafter: '250101000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, der: new X509Certificate(certificate.getPEM()).raw, privateKey };
}

interface AppleSigner {
  rootCertificate: Buffer;
  sign(payload: object): string;
}

/** Signs as the App Store does, with a certificate chain of its own. */
export function createAppleSigner(): AppleSigner {
  const root = certify('Test root', [AUTHORITY]);
  const intermediate = certify('Test intermediate', [AUTHORITY, INTERMEDIATE_MARK], root);
  const leaf = certify('Test leaf', [LEAF_MARK], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  return {
    rootCertificate: root.der,
    sign(payload) {
      const content = [{ alg: 'ES256', x5c }, payload]
        .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
        .join('.');
      const key = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' } as const;
      return `${content}.${sign('sha256', Buffer.from(content), key).toString('base64url')}`;
    },
  };
}
