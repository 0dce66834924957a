/** The keys with which the server authenticates itself to the fake Apple and Google services. */
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { HttpError } from './jsonService.mjs';

export const BUNDLE_ID = 'app.voicedo.planner';

/**
 * Generates a key pair. verifyJwt returns the claims of a JWT that was signed with privateKeyPem
 * and satisfies the jose options, and otherwise answers with failureStatus.
 */
export async function generateClientKey(algorithm, failureStatus) {
  const { privateKey, publicKey } = await generateKeyPair(algorithm);
  return {
    privateKeyPem: await exportPKCS8(privateKey),
    async verifyJwt(jwt, options) {
      try {
        const { payload } = await jwtVerify(jwt, publicKey, {
          requiredClaims: ['exp'],
          ...options,
        });
        return payload;
      } catch (error) {
        throw new HttpError(failureStatus, {
          error: 'invalid_client',
          error_description: error.message,
        });
      }
    },
  };
}
