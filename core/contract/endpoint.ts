import { z } from "zod";

export interface Endpoint {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Fastify syntax: `/lessons/:id`. */
  path: string;
  summary: string;
  access: "public" | "learner" | "editor";
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** The JSON body, or the text fields of the multipart body when `fileField` is set. */
  body?: z.ZodType;
  fileField?: string;
  /** Absent when the reply is 204, a file or a page. */
  response?: z.ZodType;
}

type RequestPart = "params" | "query" | "body";

export type EndpointInput<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.input<E[Part]>;
};

export type ParsedEndpointInput<E extends Endpoint> = {
  [Part in RequestPart & keyof E]: z.output<E[Part]>;
};

export type EndpointResponse<E extends Endpoint> = E["response"] extends z.ZodType
  ? z.output<E["response"]>
  : void;

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

export const idParamsSchema = z.object({ id: z.uuid() });

/** `message` is Spanish and can be shown to the user as it is. */
export const errorBodySchema = z.object({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;
