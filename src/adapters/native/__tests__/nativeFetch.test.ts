import { createTransport } from '../../../services/http/createTransport';
import { nativeFetch } from '../nativeFetch';

const transport = createTransport({ apiUrl: 'http://localhost', fetch: nativeFetch });

function stubFetch(response: Response) {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(response);
  return response;
}

afterEach(() => jest.restoreAllMocks());

it('does not clone the native response of an API request', async () => {
  const clone = jest.spyOn(stubFetch(new Response('{"name":"Inés"}')), 'clone');

  const { data } = await transport({ url: '/me' });

  expect(data).toEqual({ name: 'Inés' });
  expect(clone).not.toHaveBeenCalled();
});

it('keeps the status of an error', async () => {
  stubFetch(new Response('{"code":"not_found"}', { status: 404 }));

  expect(await transport({ url: '/me' })).toEqual({
    error: { status: 404, data: { code: 'not_found' } },
  });
});

it('keeps the headers of an empty response', async () => {
  stubFetch(new Response(null, { status: 204, headers: { 'Cache-Control': 'no-store' } }));

  expect(await transport({ url: '/me' })).toEqual({ data: null, meta: { isNoStore: true } });
});

it.each([
  ['before', ''],
  ['during', '{"name":"In'],
])('reports a connection that drops %s the body as a network error', async (_, receivedText) => {
  stubFetch(new Response(receivedText));

  const { error } = await transport({ url: '/me' });

  expect(error?.status).toBe('FETCH_ERROR');
});

it('fails on abort when the body never settles', async () => {
  const controller = new AbortController();
  jest.spyOn(stubFetch(new Response('')), 'text').mockImplementation(() => {
    controller.abort();
    return new Promise(() => {});
  });

  const { error } = await transport({ url: '/me', signal: controller.signal });

  expect(error?.status).toBe('FETCH_ERROR');
});

it('leaves the body of a download as a stream', async () => {
  const response = stubFetch(new Response('a,b'));

  expect(await nativeFetch(new Request('http://localhost/export'))).toBe(response);
});
