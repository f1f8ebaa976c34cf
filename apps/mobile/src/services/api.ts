import type { PickedFile } from '../platform/types';
import type { paths } from './api.gen';
import type {
  HttpMethod,
  PathWith,
  RequestArguments,
  ResponseBody,
  UploadFields,
} from './apiOperations';
import { sendAuthenticatedRequest } from './authenticatedRequest';
import { REQUEST_TIMEOUT_MS } from './httpClient';

const UPLOAD_TIMEOUT_MS = 300_000;

interface UntypedOptions {
  path?: Record<string, string | number>;
  query?: Record<string, unknown>;
  body?: unknown;
  signal?: AbortSignal;
  timeoutMs?: number;
}

interface UploadOptions {
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

function expandPath(template: string, parameters: UntypedOptions['path'] = {}): string {
  return template.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(parameters[name]));
}

/** Joins arrays with commas, as `explode: false` in openapi.yaml requires. */
function serializeQuery(query: UntypedOptions['query'] = {}): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(query).map(([name, value]) => [
      name,
      Array.isArray(value) ? value.join(',') : value,
    ]),
  );
}

function createMethod<Method extends HttpMethod>(method: Method) {
  return <Path extends PathWith<Method>>(
    path: Path,
    ...[options]: RequestArguments<paths[Path][Method]>
  ): Promise<ResponseBody<paths[Path][Method]>> => {
    const untypedOptions = (options ?? {}) as UntypedOptions;
    return sendAuthenticatedRequest({
      method,
      url: expandPath(path, untypedOptions.path),
      params: serializeQuery(untypedOptions.query),
      data: untypedOptions.body,
      signal: untypedOptions.signal,
      timeout: untypedOptions.timeoutMs ?? REQUEST_TIMEOUT_MS,
    });
  };
}

function uploadForm<Path extends PathWith<'post'>>(
  path: Path,
  fields: UploadFields<paths[Path]['post']>,
  { onProgress, signal }: UploadOptions = {},
): Promise<ResponseBody<paths[Path]['post']>> {
  const formData = new FormData();
  for (const [name, value] of Object.entries<PickedFile | string | undefined>(fields)) {
    if (value !== undefined) {
      formData.append(name, typeof value === 'string' ? value : value.formDataValue);
    }
  }
  return sendAuthenticatedRequest({
    method: 'post',
    url: path,
    data: formData,
    // Without this header axios defaults to a URL-encoded type, which Android rejects.
    headers: { 'Content-Type': 'multipart/form-data' },
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: (event) => onProgress?.(event.progress ?? 0),
  });
}

/** The HTTP API, typed from openapi.yaml. Calls resolve to the body or reject with `ApiError`. */
export const api = {
  get: createMethod('get'),
  post: createMethod('post'),
  put: createMethod('put'),
  patch: createMethod('patch'),
  delete: createMethod('delete'),
  upload: uploadForm,
};
