import type { z } from 'zod';

/**
 * The name and payloads of a callable function. The server validates the request and the app validates
 * the response. The transport turns `undefined` into `null`, so fields are nullable, never optional.
 */
export interface CallableContract<Request, Response> {
  name: string;
  requestSchema: z.ZodType<Request>;
  responseSchema: z.ZodType<Response>;
}

export type RequestOf<Contract extends CallableContract<unknown, unknown>> = z.infer<
  Contract['requestSchema']
>;
export type ResponseOf<Contract extends CallableContract<unknown, unknown>> = z.infer<
  Contract['responseSchema']
>;

export function defineContract<Request, Response>(
  contract: CallableContract<Request, Response>,
): CallableContract<Request, Response> {
  return contract;
}
