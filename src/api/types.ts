import type { components, paths } from './schema';

export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type ContentOf<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : Message extends { content: { 'multipart/form-data': unknown } }
    ? FormData
    : void;

type ParameterOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
  : never;

type BodyOption<Operation> = Operation extends { requestBody: infer Body }
  ? { body: ContentOf<Body> }
  : Operation extends { requestBody?: infer Body }
    ? { body?: ContentOf<NonNullable<Body>> }
    : never;

export interface CommonOptions {
  signal?: AbortSignal;
  /** Replaces the session's bearer token for this request. */
  token?: string;
  timeoutMs?: number;
}

type RequestOptions<Operation> = ParameterOptions<Operation> & BodyOption<Operation> & CommonOptions;

/** The options argument, which is optional when the operation requires no parameter and no body. */
export type RequestArguments<M extends Method, P extends keyof paths> =
  object extends RequestOptions<paths[P][M]>
    ? [options?: RequestOptions<paths[P][M]>]
    : [options: RequestOptions<paths[P][M]>];

export type ResponseBody<M extends Method, P extends keyof paths> = paths[P][M] extends { responses: infer Responses }
  ? ContentOf<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;

export type QueryParameters<P extends PathWith<'get'>> = NonNullable<paths[P]['get']['parameters']['query']>;
