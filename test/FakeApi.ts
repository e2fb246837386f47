export interface RecordedRequest {
  /** The method and the path, such as `GET /events`. */
  route: string;
  query: Record<string, string>;
  body: unknown;
  accessToken: string | null;
}

type Handler = (request: RecordedRequest) => unknown;

/** By route: a JSON body, or a function that returns a body, a `Response` or a promise of either. */
export type FakeResponses = Record<string, Handler | object | null>;

export function respondWithError(status: number, code: string, extra: object = {}): Handler {
  return () => new Response(JSON.stringify({ code, message: code, ...extra }), { status });
}

/** Answers `fetch` from a table of routes and records the requests. Other routes get a 404. */
export class FakeApi {
  private readonly responses: FakeResponses = {};
  private readonly requests: RecordedRequest[] = [];

  setResponse(route: string, response: FakeResponses[string]) {
    this.responses[route] = response;
  }

  getRequests(route: string): RecordedRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  async fetch(request: Request): Promise<Response> {
    const url = new URL(request.url);
    const text = await request.text();
    const recordedRequest = {
      route: `${request.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: text ? JSON.parse(text) : undefined,
      accessToken: request.headers.get('Authorization')?.replace('Bearer ', '') ?? null,
    };
    this.requests.push(recordedRequest);

    const { [recordedRequest.route]: response = respondWithError(404, 'not_found') } =
      this.responses;
    const result = typeof response === 'function' ? await response(recordedRequest) : response;
    return result instanceof Response ? result : new Response(JSON.stringify(result));
  }
}
