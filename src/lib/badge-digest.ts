import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

const DIGEST_LENGTH = 12;

/** Returns the API's `BadgeDigest` of a scanned card number or visitor badge code. */
export async function buildBadgeDigest(siteId: string, code: string): Promise<string> {
  const matchKey = code
    .trim()
    .toUpperCase()
    .replace(/^0+(?=.)/, '');
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, `${siteId}:${matchKey}`);
  return digest.slice(0, DIGEST_LENGTH);
}
