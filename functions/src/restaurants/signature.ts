import { createHmac, timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';

const TIMESTAMP_HEADER = 'x-takewell-timestamp';
const SIGNATURE_HEADER = 'x-takewell-signature';
const SIGNATURE_VALIDITY_SECONDS = 5 * 60;

export interface SignedRequest {
  /** Keyed by lower-case header name. */
  headers: IncomingHttpHeaders;
  rawBody: Buffer;
}

function computeSignature(secret: string, timestamp: string, rawBody: Buffer | string): Buffer {
  return createHmac('sha256', secret).update(`${timestamp}.`).update(rawBody).digest();
}

/** Returns the headers of a JSON request whose body is exactly `rawBody`. */
export function createSignedHeaders(
  rawBody: string,
  secret: string,
  now: Date,
): Record<string, string> {
  const timestamp = String(Math.floor(now.getTime() / 1000));
  return {
    'content-type': 'application/json',
    [TIMESTAMP_HEADER]: timestamp,
    [SIGNATURE_HEADER]: computeSignature(secret, timestamp, rawBody).toString('hex'),
  };
}

/** Checks the signature in constant time, and that its timestamp is within 5 minutes of `now`. */
export function isSignatureValid(request: SignedRequest, secret: string, now: Date): boolean {
  const timestamp = String(request.headers[TIMESTAMP_HEADER]);
  const signature = String(request.headers[SIGNATURE_HEADER]);
  if (!/^\d{1,12}$/.test(timestamp) || !/^[\da-f]{64}$/i.test(signature)) return false;

  const ageSeconds = Math.floor(now.getTime() / 1000) - Number(timestamp);
  if (Math.abs(ageSeconds) > SIGNATURE_VALIDITY_SECONDS) return false;

  const expectedSignature = computeSignature(secret, timestamp, request.rawBody);
  return timingSafeEqual(Buffer.from(signature, 'hex'), expectedSignature);
}
