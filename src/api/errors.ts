import { z } from 'zod/v3';

const requestErrorSchema = z.object({ status: z.union([z.number(), z.string()]) });

const serverErrorSchema = z.object({
  data: z.object({
    code: z.string(),
    fields: z.record(z.string(), z.string()).nullish(),
    details: z.record(z.string(), z.unknown()).nullish(),
  }),
});

/** Returns the HTTP status of a failed request, or undefined when no response arrived. */
export function getErrorStatus(error: unknown): number | undefined {
  const status = requestErrorSchema.safeParse(error).data?.status;
  return typeof status === 'number' ? status : undefined;
}

/** Returns the `code` of the server's error body. */
export function getErrorCode(error: unknown): string | undefined {
  return serverErrorSchema.safeParse(error).data?.data.code;
}

/** Returns the error code of each invalid field, by field name. */
export function getFieldErrors(error: unknown): Record<string, string> {
  return serverErrorSchema.safeParse(error).data?.data.fields ?? {};
}

/** Returns the values that the server sent for the error's text. */
export function getErrorDetails(error: unknown): Record<string, unknown> {
  return serverErrorSchema.safeParse(error).data?.data.details ?? {};
}

export function isNetworkError(error: unknown): boolean {
  const status = requestErrorSchema.safeParse(error).data?.status;
  return status === 'FETCH_ERROR' || status === 'TIMEOUT_ERROR';
}

/** Returns whether the server withholds the resource, so that a saved copy must not be shown. */
export function isAccessError(error: unknown): boolean {
  return [401, 403, 404].includes(getErrorStatus(error) ?? 0);
}
