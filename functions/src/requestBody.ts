import { z } from 'zod/v3';

/** The callable protocol's encoding of a 64-bit integer, which the native SDKs use. */
const encodedIntegerSchema = z.strictObject({
  '@type': z.string().regex(/^type\.googleapis\.com\/google\.protobuf\.U?Int64Value$/),
  value: z.string().regex(/^-?\d{1,20}$/),
});
const parameterSchema = z.union([
  z.string(),
  z.number(),
  z.boolean(),
  z.null(),
  encodedIntegerSchema,
]);
/** No callable has a nested parameter. */
const decodableBodySchema = z.strictObject({
  data: z
    .record(
      z.string().refine((key) => key !== '@type'),
      parameterSchema,
    )
    .nullable(),
});

/** Fails the request schema of every callable. */
const INVALID_BODY = { data: false };

/**
 * `onCall` decodes the body before the handler runs, and responds with status 500 to an unknown
 * `@type` or to nesting that overflows its stack. Returns `body` if it is safe to decode, and
 * otherwise a body that the handler refuses with `invalid_request`.
 */
export function replaceUndecodableBody(body: unknown): unknown {
  return decodableBodySchema.safeParse(body).success ? body : INVALID_BODY;
}
