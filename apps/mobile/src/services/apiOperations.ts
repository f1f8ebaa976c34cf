import type { PickedFile } from '../platform/types';
import type { paths } from './api.gen';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of openapi.yaml that define `Method`. */
export type PathWith<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type Content<MediaType extends string, Body> = { content: Record<MediaType, Body> };

type ParameterOptions<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type BodyOptions<Operation> = Operation extends {
  requestBody: Content<'application/json', infer Body>;
}
  ? { body: Body }
  : { body?: never };

type RequestOptions<Operation> = ParameterOptions<Operation> &
  BodyOptions<Operation> & { signal?: AbortSignal; timeoutMs?: number };

/** The options argument, which may be omitted when the operation requires nothing. */
export type RequestArguments<Operation> =
  object extends RequestOptions<Operation>
    ? [options?: RequestOptions<Operation>]
    : [options: RequestOptions<Operation>];

export type ResponseBody<Operation> = Operation extends {
  responses:
    | { 200: Content<'application/json', infer Body> }
    | { 201: Content<'application/json', infer Body> };
}
  ? Body
  : void;

/** The multipart fields of `Operation`, with a `PickedFile` for the binary field. */
export type UploadFields<Operation> = Operation extends {
  requestBody: Content<'multipart/form-data', infer Fields>;
}
  ? { [Name in keyof Fields]: Name extends 'file' ? PickedFile : Fields[Name] }
  : never;
