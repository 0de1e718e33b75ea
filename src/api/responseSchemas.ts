// Each schema is typed by the generated declarations, so a change of openapi.yaml fails to compile here.
import { z } from 'zod';
import { PHOTO_REF_PATTERN } from '../domain/contact';
import type { components } from './schema';

export type ApiSchemas = components['schemas'];
type SchemaOf<Name extends keyof ApiSchemas> = z.ZodType<ApiSchemas[Name]>;

export const apiErrorSchema: SchemaOf<'ApiError'> = z.object({
  code: z.enum([
    'invalid_request',
    'invalid_email',
    'code_incorrect',
    'code_expired',
    'code_attempts_exceeded',
    'rate_limited',
    'unauthorized',
    'forbidden',
    'not_found',
    'unknown_tag',
    'request_too_large',
    'unavailable',
    'internal',
  ]),
  message: z.string(),
  retryAfterSeconds: z.number().optional(),
});

export const signInCodeSchema: SchemaOf<'SignInCodeResponse'> = z.object({
  expiresInSeconds: z.number(),
});

export const sessionSchema: SchemaOf<'Session'> = z.object({
  token: z.string(),
  accountId: z.string(),
  email: z.string(),
  serverTime: z.number(),
});

const storedRecordSchema: SchemaOf<'StoredRecord'> = z.object({
  type: z.string(),
  id: z.string(),
  updatedAt: z.number(),
  deviceId: z.string(),
  versions: z.record(z.string(), z.number()),
  // The record writer checks the content, and keeps a payload that it cannot read.
  payload: z.custom<ApiSchemas['RecordPayload']>(
    payload => typeof payload === 'object',
  ),
  purged: z.boolean(),
  changeTag: z.string(),
  storedAt: z.number(),
});

const recordResultSchema: SchemaOf<'RecordResult'> = z.discriminatedUnion(
  'status',
  [
    z.object({
      status: z.literal('accepted'),
      type: z.string(),
      id: z.string(),
      changeTag: z.string(),
      storedAt: z.number(),
      conflict: storedRecordSchema.optional(),
    }),
    z.object({
      status: z.literal('superseded'),
      type: z.string(),
      id: z.string(),
      current: storedRecordSchema,
      conflict: storedRecordSchema.optional(),
    }),
    z.object({
      status: z.literal('rejected'),
      type: z.string(),
      id: z.string(),
      error: z.object({
        httpStatus: z.number(),
        // A code that a later server adds must not block the other records.
        code: z
          .enum([
            'invalid_record',
            'record_too_large',
            'clock_ahead',
            'retry_later',
          ])
          .catch('invalid_record'),
        message: z.string(),
        correctedUpdatedAt: z.number().optional(),
      }),
    }),
  ],
);

const photoResultSchema: SchemaOf<'PhotoResult'> = z.object({
  hash: z.string(),
  status: z.enum(['stored', 'rejected']),
  error: z
    .object({
      code: z
        .enum([
          'invalid_photo',
          'photo_too_large',
          'hash_mismatch',
          'unavailable',
        ])
        .catch('invalid_photo'),
      message: z.string(),
    })
    .optional(),
});

const syncResponseShape = {
  serverTime: z.number(),
  latestTag: z.string().nullable(),
  // A hash becomes part of a file path.
  missingPhotos: z.array(z.string().regex(PHOTO_REF_PATTERN)),
};

export const pushResponseSchema: SchemaOf<'PushResponse'> = z.object({
  ...syncResponseShape,
  results: z.array(recordResultSchema),
  photoResults: z.array(photoResultSchema),
});

export const pullResponseSchema: SchemaOf<'PullResponse'> = z
  .object({
    ...syncResponseShape,
    records: z.array(storedRecordSchema),
    cursor: z.string().nullable(),
    hasMore: z.boolean(),
    remainingCount: z.number(),
  })
  .refine(
    page => !page.hasMore || page.records.length > 0,
    'hasMore needs a page with records',
  );
