import type {
  Access,
  Endpoint,
  EndpointResponse,
  FileDownload,
  ValidatedInput,
} from '@app/core/api/endpoint.ts';
import type { HttpBindings } from '@hono/node-server';
import type { Context as HonoContext, MiddlewareHandler } from 'hono';
import type { Context } from '../context.ts';
import type { JsonText } from './json-text.ts';

export interface BorrowerCaller {
  userId: string;
  sessionId: string;
}

export interface StaffCaller {
  staffId: string;
}

interface CallerByAccess {
  public: object;
  /** The handler verifies the signature itself, because that needs the raw body. */
  lender: object;
  borrower: BorrowerCaller;
  'restricted-borrower': BorrowerCaller;
  reviewer: StaffCaller;
  admin: StaffCaller;
}

export type Caller = Partial<BorrowerCaller & StaffCaller>;

export interface HttpEnvironment {
  Bindings: HttpBindings;
  Variables: { requestId: string; clientAddress: string; caller: Caller };
}
export type HttpContext = HonoContext<HttpEnvironment>;
export type Middleware = MiddlewareHandler<HttpEnvironment>;

/** Each identifies the caller or throws an ApiError. */
export type Authenticators = {
  [Kind in Access]: (http: HttpContext) => Promise<CallerByAccess[Kind]>;
};

type RouteRequest<Definition extends Endpoint> = ValidatedInput<Definition> &
  CallerByAccess[Definition['access']] & { http: HttpContext };

/** A file that is sent while it is still being produced. */
export interface FileStream extends Omit<FileDownload, 'bytes'> {
  bytes: ReadableStream<Uint8Array>;
}

type RouteResponse<Response> =
  Response | JsonText<Response> | (Response extends FileDownload ? FileStream : never);

export interface Route {
  endpoint: Endpoint;
  handle(context: Context, request: object): Promise<unknown>;
}

export function implementEndpoint<Definition extends Endpoint>(
  endpoint: Definition,
  handle: (
    context: Context,
    request: RouteRequest<Definition>,
  ) => Promise<RouteResponse<EndpointResponse<Definition>>>,
): Route {
  return { endpoint, handle };
}
