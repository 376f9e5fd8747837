import type * as z from 'zod';

export interface EndpointDefinition {
  summary: string;
  /** `user` needs a token, `member` a finished profile too, and `staff` a staff account. */
  access: 'public' | 'user' | 'member' | 'staff';
  /** Calls allowed to one account, or to one IP address where it is public. */
  rate?: { calls: number; minutes: number } | 'unlimited';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodObject;
  /** The body is one file, as multipart form data. */
  upload?: true;
  /** The JSON response. Without this or `produces`, success is a 204. */
  response?: z.ZodType;
  /** The media type of a response that the handler serializes itself. */
  produces?: string;
}

export type EndpointTable = Record<
  `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /api/${string}`,
  EndpointDefinition
>;

export const hourly = (calls: number): { calls: number; minutes: number } => ({
  calls,
  minutes: 60,
});
