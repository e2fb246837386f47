import { createTransport } from '../createTransport';
import { serializeParams } from '../serializeParams';

it('omits empty parameters and repeats the key of a list', () => {
  const params = { categoryId: null, cursor: undefined, dryRun: false, status: ['a b', 'c&d'] };

  expect(serializeParams(params)).toBe('dryRun=false&status=a+b&status=c%26d');
});

it('aborts a request that gets no response', async () => {
  jest.useFakeTimers();
  const transport = createTransport({
    apiUrl: 'http://localhost',
    fetch: ({ signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason))),
  });

  const result = transport({ url: '/events' });
  await jest.advanceTimersByTimeAsync(15_000);

  expect((await result).error?.status).toBe('TIMEOUT_ERROR');
  jest.useRealTimers();
});

it('reports a connection that drops during the body as a network error', async () => {
  const body = new ReadableStream({ pull: (controller) => controller.error(new Error('reset')) });
  const transport = createTransport({
    apiUrl: 'http://localhost',
    fetch: async () => new Response(body),
  });

  expect((await transport({ url: '/events' })).error?.status).toBe('FETCH_ERROR');
});

it('does not send a request whose signal is already aborted', async () => {
  const fetch = jest.fn();
  const controller = new AbortController();
  controller.abort();
  const transport = createTransport({ apiUrl: 'http://localhost', fetch });

  const { error } = await transport({ url: '/events', signal: controller.signal });

  expect(error?.status).toBe('FETCH_ERROR');
  expect(fetch).not.toHaveBeenCalled();
});
