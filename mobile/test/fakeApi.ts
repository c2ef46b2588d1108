interface ApiCall {
  route: string;
  query: Record<string, string>;
  body: unknown;
}

type Handler = (call: ApiCall) => unknown;

const CITIES = [
  {
    id: 'nablus',
    nameAr: 'نابلس',
    nameEn: 'Nablus',
    lat: 32.22,
    lng: 35.26,
    areas: [
      { id: 'nablus-rafidia', nameAr: 'رفيديا', nameEn: 'Rafidia' },
      { id: 'nablus-ras-al-ain', nameAr: 'رأس العين', nameEn: 'Ras al-Ain' },
    ],
  },
];

export function buildPage(items: unknown[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function buildErrorResponse(status: number, code: string, fieldErrors = {}): Response {
  return new Response(JSON.stringify({ code, message: code, fieldErrors }), { status });
}

/** Replaces `fetch`. A route is like 'GET /requests/r1'; one without a handler fails as the network would. */
class FakeApi {
  private handlers = new Map<string, Handler>();
  private calls: ApiCall[] = [];

  install(): void {
    this.handlers.clear();
    this.calls = [];
    globalThis.fetch = (input, init) => this.handleRequest(new Request(input, init));
    this.stubRoute('GET /cities', buildPage(CITIES));
  }

  /** `result` is a JSON body or a function that returns one or a Response. */
  stubRoute(route: string, result: Handler | object): void {
    this.handlers.set(route, typeof result === 'function' ? (result as Handler) : () => result);
  }

  stubError(route: string, status: number, code: string, fieldErrors = {}): void {
    this.stubRoute(route, () => buildErrorResponse(status, code, fieldErrors));
  }

  getCalls(route: string): ApiCall[] {
    return this.calls.filter((call) => call.route === route);
  }

  private async handleRequest(request: Request): Promise<Response> {
    const url = new URL(request.url);
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const call = {
      route: `${request.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: isJson ? JSON.parse(await request.text()) : undefined,
    };
    this.calls.push(call);
    const handler = this.handlers.get(call.route);
    if (!handler) throw new TypeError(`No handler for route=${call.route}`);
    const result = await handler(call);
    return result instanceof Response ? result : new Response(JSON.stringify(result ?? {}));
  }
}

export const fakeApi = new FakeApi();
