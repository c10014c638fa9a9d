import { z } from 'zod';

import {
  ackSchema,
  eventSchema,
  playlistSchema,
  sessionSchema,
  songSchema,
} from './payloadSchemas';

// The handshake is hello > challenge > proof > accepted or rejected. Both proofs sign both nonces.

const nonceSchema = z.string().regex(/^[0-9a-f]{32}$/);

export const followerMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), nonce: nonceSchema }),
  z.object({ type: z.literal('proof'), proof: z.string() }),
  // The session state validates the request, and answers an invalid one with an error.
  z.object({ type: z.literal('request'), id: z.int(), request: z.unknown() }),
]);

export const hostMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('challenge'), nonce: nonceSchema }),
  z.object({ type: z.literal('accepted'), proof: z.string(), session: sessionSchema }),
  z.object({ type: z.literal('rejected') }),
  // Each song has its own frame, and is sent again only after a change. `playlist` follows them.
  z.object({ type: z.literal('song'), song: songSchema }),
  z.object({ type: z.literal('playlist'), playlist: playlistSchema, songIds: z.array(z.string()) }),
  z.object({ type: z.literal('event'), event: eventSchema }),
  z.object({ type: z.literal('ack'), id: z.int(), ack: ackSchema }),
]);

export type FollowerMessage = z.infer<typeof followerMessageSchema>;
export type HostMessage = z.infer<typeof hostMessageSchema>;
