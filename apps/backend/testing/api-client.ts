/* eslint-disable @typescript-eslint/no-explicit-any -- tests read response bodies untyped */

export type ApiResponse = { status: number; body: any; headers: Headers };

/** An HTTP client for one token. The verb methods return the body and throw on a non-2xx status. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  async send(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<ApiResponse> {
    const isJson = body !== undefined && !(body instanceof FormData || body instanceof Blob);
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const hasJsonBody = response.headers.get("content-type")?.startsWith("application/json");
    return {
      status: response.status,
      headers: response.headers,
      body: hasJsonBody ? await response.json() : await response.text(),
    };
  }

  get = (path: string): Promise<any> => this.sendExpectingSuccess("GET", path);
  post = (path: string, body?: unknown): Promise<any> =>
    this.sendExpectingSuccess("POST", path, body);
  put = (path: string, body?: unknown): Promise<any> =>
    this.sendExpectingSuccess("PUT", path, body);
  patch = (path: string, body: unknown): Promise<any> =>
    this.sendExpectingSuccess("PATCH", path, body);
  delete = (path: string): Promise<any> => this.sendExpectingSuccess("DELETE", path);

  /** Follows nextCursor to the end of a list. */
  async getAllItems(path: string): Promise<any[]> {
    const items: any[] = [];
    let cursor: string | null = "";
    while (cursor !== null) {
      const page = await this.get(`${path}${path.includes("?") ? "&" : "?"}cursor=${cursor}`);
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }

  private async sendExpectingSuccess(method: string, path: string, body?: unknown): Promise<any> {
    const response = await this.send(method, path, body);
    if (response.status >= 300) {
      throw new Error(
        `${method} ${path} answered ${response.status}: ${JSON.stringify(response.body)}`,
      );
    }
    return response.body;
  }
}
