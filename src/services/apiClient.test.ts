import { createServer } from 'node:http';
import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import { createApiClient } from './apiClient';
import { createServerClock } from './serverClock';

// The `react-native` export of Axios needs XMLHttpRequest, which Node lacks.
jest.mock('axios', () =>
  jest.requireActual('../../node_modules/axios/dist/node/axios.cjs'),
);

const SERVER_TIME = '2020-06-01T09:07:00.000+08:00';
const HEADERS = { 'X-Server-Time': SERVER_TIME };

let server;
let handleRequest;
let serverClock;
let onUnauthenticated;
let api;

function respondWith(status, body, headers = HEADERS) {
  handleRequest.mockImplementation((_, response) =>
    response.writeHead(status, headers).end(JSON.stringify(body)),
  );
}

beforeEach(async () => {
  handleRequest = jest.fn();
  server = createServer(handleRequest);
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  onlineManager.setOnline(true);
  serverClock = createServerClock();
  onUnauthenticated = jest.fn();
  api = createApiClient({
    serverUrl: `http://127.0.0.1:${server.address().port}`,
    token: 'session-token',
    serverClock,
    onUnauthenticated,
  });
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('sends the token as a bearer token', async () => {
  respondWith(200, {});

  await api.get('/me');

  const [request] = handleRequest.mock.calls[0];
  expect(request.headers.authorization).toBe('Bearer session-token');
});

test('synchronizes the server clock from a response', async () => {
  respondWith(200, {});

  await api.get('/me');

  expect(new Date(serverClock.getTime()).getUTCFullYear()).toBe(2020);
});

test("rejects with the server's code and parameters", async () => {
  const body = { code: 'duplicatePunch', params: { serverTime: SERVER_TIME } };
  respondWith(409, body);

  await expect(api.post('/punches')).rejects.toMatchObject(body);
});

test('reports a 401', async () => {
  respondWith(401, { code: 'unauthenticated' });

  await api.get('/me').catch(() => undefined);

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
});

test('sends nothing while offline', async () => {
  onlineManager.setOnline(false);

  await expect(api.post('/punches')).rejects.toMatchObject({ code: 'offline' });
  expect(handleRequest).not.toHaveBeenCalled();
});

test('rejects with timeout when the server does not answer', async () => {
  await expect(api.get('/me', { timeout: 50 })).rejects.toMatchObject({
    code: 'timeout',
  });
});

test("rejects with timeout on Android's call timeout", async () => {
  const request = { responseType: '', responseText: 'timeout' };
  const adapter = async () => {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, {}, request);
  };

  await expect(api.get('/me', { adapter })).rejects.toMatchObject({
    code: 'timeout',
  });
});

test('rejects with unreachable when the connection is reset', async () => {
  handleRequest.mockImplementation(request => request.socket.destroy());

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'unreachable' });
});

test("rejects a captive portal's page although its status is 200", async () => {
  respondWith(200, '<html>Guest Wi-Fi</html>', {});

  await expect(api.post('/punches')).rejects.toMatchObject({
    code: 'unexpectedResponse',
  });
});

test("rejects a proxy's 502 as serviceUnavailable", async () => {
  respondWith(502, 'Bad Gateway', {});

  await expect(api.get('/me')).rejects.toMatchObject({
    code: 'serviceUnavailable',
  });
});
