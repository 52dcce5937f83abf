import type { LocalFile } from '@/services/types';

import type { paths } from './schema.gen';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface ServerCredentials {
  serverUrl: string;
  token: string | null;
}

/** One API call as plain data, so that it can be a cache key or wait in the write queue. */
export interface ApiRequest<Response = unknown> {
  method: HttpMethod;
  /** The path template from the OpenAPI file, such as `/alarms/{id}`. */
  path: string;
  pathParams?: Record<string, string | number>;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
  /** The fields of a multipart body. */
  form?: Record<string, string | LocalFile | undefined>;
  idempotencyKey?: string;
  /** Overrides the default timeout, for a large upload. */
  timeoutMs?: number;
  /** Replaces the current session's. A request that has these must not be cached or queued. */
  credentials?: ServerCredentials;
  /** Never set. It carries the response type from a request function to its caller. */
  readonly responseType?: Response;
}

export interface ApiClient {
  /** Resolves with the response body, or rejects with an `ApiError`. */
  send<Response>(request: ApiRequest<Response>): Promise<Response>;
}

export interface Page<Item = unknown> {
  items: Item[];
  nextCursor?: string | null;
}

type PathWith<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends object ? Path : never;
}[keyof paths];

type ParametersIn<Operation, Location extends 'path' | 'query'> = Operation extends {
  parameters: { [Key in Location]?: infer Parameters };
}
  ? NonNullable<Parameters>
  : never;

type BodyAs<Operation, MediaType extends string> = Operation extends { requestBody?: infer Body }
  ? Body extends { content: Record<MediaType, infer Content> }
    ? Content
    : never
  : never;

type FormFields<Fields> = { [Name in keyof Fields]: string | LocalFile };

type JsonContent<Response> = Response extends { content: { 'application/json': infer Content } }
  ? Content
  : void;

type SuccessResponse<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

/** A property that is forbidden without a `Value`, and optional if all of `Value` is optional. */
type RequestPart<Name extends string, Value> = [Value] extends [never]
  ? { [Key in Name]?: never }
  : Partial<Value> extends Value
    ? { [Key in Name]?: Value }
    : { [Key in Name]: Value };

type RequestParts<Operation> = RequestPart<'pathParams', ParametersIn<Operation, 'path'>> &
  RequestPart<'query', ParametersIn<Operation, 'query'>> &
  RequestPart<'body', BodyAs<Operation, 'application/json'>> &
  RequestPart<'form', FormFields<BodyAs<Operation, 'multipart/form-data'>>> &
  Pick<ApiRequest, 'timeoutMs'>;

type PartsArgument<Parts> = Partial<Parts> extends Parts ? [parts?: Parts] : [parts: Parts];

/** The query parameters of `GET path`. */
export type QueryOf<Path extends PathWith<'get'>> = ParametersIn<paths[Path]['get'], 'query'>;

/** Builds a request whose parameters, body and response are typed from the OpenAPI file. */
export function buildRequest<Method extends HttpMethod, Path extends PathWith<Method>>(
  method: Method,
  path: Path,
  ...[parts]: PartsArgument<RequestParts<paths[Path][Method]>>
): ApiRequest<SuccessResponse<paths[Path][Method]>> {
  return { method, path, ...(parts as object) };
}

/** Returns the request's path with its parameters filled in and escaped. */
export function resolvePath({ path, pathParams }: ApiRequest): string {
  return path.replace(/\{(\w+)\}/g, (_, name: string) => {
    const value = pathParams?.[name];
    if (value === undefined) throw new Error(`pathParams.${name} is required for ${path}`);
    return encodeURIComponent(value);
  });
}

/** Returns the request's absolute URL. Empty query values are omitted; an array repeats its name. */
export function resolveUrl(serverUrl: string, request: ApiRequest): string {
  const queryString = Object.entries(request.query ?? {})
    .flatMap(([name, values]) =>
      [values]
        .flat()
        .filter((value) => value !== undefined && value !== null && value !== '')
        .map((value) => `${name}=${encodeURIComponent(String(value))}`),
    )
    .join('&');
  return `${serverUrl}${resolvePath(request)}${queryString ? `?${queryString}` : ''}`;
}
