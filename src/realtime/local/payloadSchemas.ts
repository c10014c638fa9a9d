import { z } from 'zod';

import type { Playlist, Song } from '../../api';
import type { LiveAck, LiveSession } from '../liveTransport';

const idSchema = z.guid();
const indexSchema = z.int().nonnegative();
const timeSchema = z.iso.datetime({ offset: true });

const referenceSchema = z.object({ sessionId: idSchema });

const positionSchema = z.object({
  sectionIdx: indexSchema,
  itemIdx: indexSchema,
  itemId: idSchema,
  songSectionId: z.string().nullable(),
});

const positionEventSchema = positionSchema.extend({ sessionId: idSchema, seq: indexSchema });

const sessionUpdateSchema = referenceSchema.extend({
  plannedEnd: timeSchema.nullish(),
  isBlank: z.boolean().nullish(),
});

export const sessionSchema = z.object({
  id: idSchema,
  bandId: idSchema,
  playlistId: idSchema,
  leaderId: idSchema,
  leaderName: z.string(),
  projectorId: z.string(),
  state: z.enum(['live', 'ended']),
  currentItem: positionSchema,
  seq: indexSchema,
  plannedEnd: timeSchema.nullable(),
  startedAt: timeSchema,
  isBlank: z.boolean(),
  canTakeOver: z.boolean(),
}) satisfies z.ZodType<LiveSession>;

export const requestSchema = z.discriminatedUnion('name', [
  z.object({ name: z.enum(['join_session', 'end_session', 'takeover']), payload: referenceSchema }),
  z.object({ name: z.literal('position'), payload: positionEventSchema }),
  z.object({ name: z.literal('update_session'), payload: sessionUpdateSchema }),
]);

export const eventSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('position'), payload: positionEventSchema }),
  z.object({ name: z.literal('session_updated'), payload: sessionSchema }),
  z.object({
    name: z.literal('warning'),
    payload: referenceSchema.extend({ plannedEnd: timeSchema }),
  }),
  z.object({ name: z.literal('end_session'), payload: referenceSchema }),
]);

const errorCodeSchema = z.enum([
  'leader_connected',
  'not_found',
  'not_leader',
  'session_ended',
  'validation_failed',
]);

export const ackSchema = z.object({
  session: sessionSchema.nullable(),
  error: z.object({ code: errorCodeSchema, message: z.string() }).nullable(),
}) satisfies z.ZodType<LiveAck>;

const versionedItemSchema = z.object({
  id: idSchema,
  versionId: idSchema,
  revision: z.int(),
  updatedAt: timeSchema,
  updatedBy: idSchema.nullable(),
});

export const songSchema = versionedItemSchema.extend({
  bandId: idSchema.nullable(),
  title: z.string(),
  author: z.string(),
  key: z.string(),
  bpm: z.int().nullable(),
  timeSignature: z.string(),
  notation: z.enum(['english', 'german']),
  body: z.string(),
  sections: z.array(
    z.object({ id: z.string(), name: z.string(), lineStart: indexSchema, lineEnd: indexSchema }),
  ),
}) satisfies z.ZodType<Song>;

const itemSchema = z.object({ id: idSchema, songId: idSchema, keyOverride: z.string().nullable() });

export const playlistSchema = versionedItemSchema.extend({
  bandId: idSchema,
  name: z.string(),
  date: z.iso.date(),
  isTemplate: z.boolean(),
  sections: z.array(z.object({ id: idSchema, name: z.string(), items: z.array(itemSchema) })),
}) satisfies z.ZodType<Playlist>;

export type LocalAck = z.infer<typeof ackSchema>;
export type LocalErrorCode = z.infer<typeof errorCodeSchema>;
export type LocalEvent = z.infer<typeof eventSchema>;
export type LocalRequest = z.infer<typeof requestSchema>;
