/** Calls the API from the test process. Any status but 2xx throws. */
export class ApiCaller {
  constructor(
    readonly serverUrl: string,
    readonly token?: string,
  ) {}

  get(path: string) {
    return this.send('GET', path);
  }

  post(path: string, body: object = {}) {
    return this.send('POST', path, body);
  }

  put(path: string, body: object) {
    return this.send('PUT', path, body);
  }

  delete(path: string) {
    return this.send('DELETE', path);
  }

  async send(method: string, path: string, body?: object) {
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text && response.headers.get('Content-Type')?.includes('json') ? JSON.parse(text) : text;
  }
}

/** A signed-in user, who is also an API caller with that user's role. */
export class TestUser extends ApiCaller {
  constructor(
    serverUrl: string,
    token: string,
    readonly id: string,
    readonly email: string,
    readonly password: string,
  ) {
    super(serverUrl, token);
  }
}

export async function signInUser(serverUrl: string, email: string, password: string) {
  const { token, user } = await new ApiCaller(serverUrl).post('/auth/login', { email, password });
  return new TestUser(serverUrl, token, user.id, email, password);
}
