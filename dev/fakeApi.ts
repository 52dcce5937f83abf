import { ApiError, createNetworkError } from '@/api/api-error';
import { resolvePath, type ApiClient, type ApiRequest, type HttpMethod } from '@/api/request';

type Row = { id?: unknown };
type Refusal = Pick<ApiError, 'status' | 'message'> &
  Partial<Pick<ApiError, 'code' | 'fieldErrors'>>;
type Responder = (request: ApiRequest) => unknown;

/**
 * The API interface in memory, for component tests. It stores and returns rows and holds no
 * business rule. A `path` argument is a template (`/alarms/{id}`) or a concrete path (`/alarms/a1`).
 */
export class FakeApi implements ApiClient {
  /** Every request that reached the fake server, oldest first. */
  readonly requests: ApiRequest[] = [];
  isOffline = false;
  delayMs = 0;
  private readonly collections = new Map<string, Row[]>();
  private readonly responders = new Map<string, Responder>();

  /** Serves GET and POST on the concrete `path`, and GET, PUT, PATCH and DELETE on `path/<id>`. */
  setRows(path: string, rows: object[]): this {
    this.collections.set(path, copyJson(rows));
    return this;
  }

  /** Answers with `response`, or with its result if it is a function of the request. */
  respond(method: HttpMethod, path: string, response?: object | Responder): this {
    const responder = typeof response === 'function' ? (response as Responder) : () => response;
    this.responders.set(`${method} ${path}`, responder);
    return this;
  }

  refuse(method: HttpMethod, path: string, refusal: Refusal): this {
    return this.respond(method, path, () => {
      throw new ApiError({ code: 'refused', ...refusal });
    });
  }

  listRequests(method: HttpMethod, path: string): ApiRequest[] {
    return this.requests.filter(
      (request) =>
        request.method === method && (request.path === path || resolvePath(request) === path),
    );
  }

  async send<Response>(request: ApiRequest<Response>): Promise<Response> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.isOffline) throw createNetworkError();
    this.requests.push(request);
    const responder =
      this.responders.get(`${request.method} ${resolvePath(request)}`) ??
      this.responders.get(`${request.method} ${request.path}`);
    return copyJson(responder ? await responder(request) : this.serveRows(request)) as Response;
  }

  private serveRows(request: ApiRequest): unknown {
    const { method, body } = request;
    const path = resolvePath(request);
    const collection = this.collections.get(path);
    if (collection && method === 'get') return { items: collection, nextCursor: null };
    if (collection && method === 'post') {
      collection.push({ id: `row-${this.requests.length}`, ...body });
      return collection.at(-1);
    }

    const separatorIndex = path.lastIndexOf('/');
    const rows = this.collections.get(path.slice(0, separatorIndex)) ?? [];
    const row = rows.find(({ id }) => id === path.slice(separatorIndex + 1));
    if (!row) {
      const message = `FakeApi has no answer for ${method} ${path}`;
      throw new ApiError({ status: 404, code: 'notFound', message });
    }
    if (method === 'delete') return void rows.splice(rows.indexOf(row), 1);
    return Object.assign(row, body);
  }
}

function copyJson<Value>(value: Value): Value {
  return value === undefined ? value : JSON.parse(JSON.stringify(value));
}
