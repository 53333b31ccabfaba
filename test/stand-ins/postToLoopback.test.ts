import http from 'node:http';
import { LocalEndpoint } from '../../dev/server/LocalEndpoint';
import { postToLoopback } from './postToLoopback';

afterEach(() => jest.restoreAllMocks());

test.each([
  'https://hooks.invalid/hook',
  'https://127.0.0.1.invalid/hook',
  'https://localhost@hooks.invalid/hook',
])('fails %s without creating a request', async (url) => {
  const createRequest = jest.spyOn(http, 'request').mockImplementation();

  const result = await postToLoopback({ url, headers: {}, body: '{}' });

  expect(result).toEqual({ errorCode: 'connectionRefused' });
  expect(createRequest).not.toHaveBeenCalled();
});

test('reports connectionRefused when the endpoint has stopped', async () => {
  const endpoint = new LocalEndpoint();
  await endpoint.startServer();
  const url = endpoint.getUrl();
  await endpoint.stopServer();

  const result = await postToLoopback({ url, headers: {}, body: '{}' });

  expect(result).toEqual({ errorCode: 'connectionRefused' });
});
