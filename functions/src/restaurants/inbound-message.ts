import { HttpsError } from 'firebase-functions/https';
import type { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { parseRequestData } from '../requests';
import { isSignatureValid } from './signature';
import type { SignedRequest } from './signature';
import { readWebhook } from './webhook';

export interface MessageResponse {
  /** The HTTP status code. */
  status: number;
  body: object;
}

/** Identical for every cause, so that it does not reveal whether an order exists. */
export const UNAUTHORIZED_RESPONSE: MessageResponse = {
  status: 401,
  body: {
    error:
      'X-Takewell-Signature is missing or invalid, X-Takewell-Timestamp is not within 5 minutes, or the id does not belong to this restaurant',
  },
};

export function buildMalformedResponse(error: string): MessageResponse {
  return { status: 400, body: { error } };
}

/** Parses the signed bytes, whatever the content type. `error` names the first invalid field. */
export function parseMessage<Message>(
  schema: z.ZodType<Message>,
  { rawBody }: SignedRequest,
): { message: Message } | { error: string } {
  try {
    const data: unknown = JSON.parse(new TextDecoder().decode(rawBody));
    return { message: parseRequestData(schema, { data }) };
  } catch (error) {
    return { error: error instanceof HttpsError ? error.message : 'The request body must be JSON' };
  }
}

export async function isSignedByRestaurant(
  { firestore, getNow }: Dependencies,
  request: SignedRequest,
  restaurantId: string,
): Promise<boolean> {
  const webhook = await readWebhook(firestore, restaurantId);
  return webhook !== undefined && isSignatureValid(request, webhook.secret, getNow());
}
