import { z } from 'zod/v3';

/** A person's number in E.164, as `parsePhoneInput` returns it. */
export const phoneNumberSchema = z.string().regex(/^\+\d{6,15}$/);

/** A number as `parseDialableNumber` returns it: E.164, or the digits of a service number. */
export const dialableNumberSchema = phoneNumberSchema.or(z.string().regex(/^\d{3,11}$/));
