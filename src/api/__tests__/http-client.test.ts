import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpClient } from '../http-client';

// The React Native build of axios needs XMLHttpRequest; its Node build can reach a loopback server.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

const GET_DOORS = { method: 'get', path: '/doors' };
let server;

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

async function startServer({ status = 200, body = '{}', shouldAnswer = true } = {}) {
  const requests = [];
  server = createServer((request, response) => {
    requests.push(request);
    if (shouldAnswer) response.writeHead(status).end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const credentials = { serverUrl: `http://127.0.0.1:${server.address().port}`, token: 'secret' };
  return { api: createHttpClient(() => credentials), requests, credentials };
}

test("users' text is escaped in the path and query", async () => {
  const { api, requests } = await startServer();

  await api.send({
    method: 'get',
    path: '/doors/{id}',
    pathParams: { id: 'a/b?c' },
    query: { search: 'R&D +1', state: ['open', 'held'], siteId: undefined, active: false },
  });

  expect(requests[0].url).toBe(
    '/doors/a%2Fb%3Fc?search=R%26D%20%2B1&state=open&state=held&active=false',
  );
});

test("a request's own credentials replace the session's", async () => {
  const { api, requests, credentials } = await startServer();
  const earlierCredentials = { ...credentials, token: 'earlier' };
  credentials.serverUrl += '/other';

  await api.send({ ...GET_DOORS, credentials: earlierCredentials });

  expect(requests[0].url).toBe('/doors');
  expect(requests[0].headers.authorization).toBe('Bearer earlier');
});

test('a request keeps its token when the session ends right after it', async () => {
  const { api, requests, credentials } = await startServer();

  const response = api.send({ method: 'post', path: '/auth/logout' });
  credentials.token = null;
  await response;

  expect(requests[0].headers.authorization).toBe('Bearer secret');
});

test('the idempotency key is sent as a header', async () => {
  const { api, requests } = await startServer();

  await api.send({ method: 'post', path: '/doors', body: {}, idempotencyKey: 'key-1' });

  expect(requests[0].headers['idempotency-key']).toBe('key-1');
});

test('an error body becomes an ApiError', async () => {
  const errorBody = {
    code: 'invalid',
    message: 'Check the form.',
    fieldErrors: { name: 'Taken.' },
  };
  const { api } = await startServer({ status: 422, body: JSON.stringify(errorBody) });

  await expect(api.send(GET_DOORS)).rejects.toMatchObject({ status: 422, ...errorBody });
});

test("a proxy's error page is not shown to the user", async () => {
  const { api } = await startServer({ status: 502, body: '<h1>Bad Gateway</h1>' });

  await expect(api.send(GET_DOORS)).rejects.toMatchObject({
    status: 502,
    message: 'The server is having trouble. Try again in a moment.',
  });
});

test('a Wi-Fi sign-in page counts as a network error', async () => {
  const { api } = await startServer({ body: '<h1>Accept the terms</h1>' });

  await expect(api.send(GET_DOORS)).rejects.toMatchObject({ status: 0, code: 'network' });
});

test('a server that never answers gives a timeout', async () => {
  const { api } = await startServer({ shouldAnswer: false });

  await expect(api.send({ ...GET_DOORS, timeoutMs: 20 })).rejects.toMatchObject({
    status: 0,
    code: 'timeout',
  });
});
