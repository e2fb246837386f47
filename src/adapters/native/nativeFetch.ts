const NO_CONTENT_STATUS = 204;

function readText(response: Response, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    // On Android `text()` never rejects, not even when the request is aborted.
    const rejectAborted = () => reject(new Error(`Aborted while reading url=${response.url}`));
    if (signal.aborted) rejectAborted();
    signal.addEventListener('abort', rejectAborted);
    response.text().then(resolve, reject);
  });
}

/**
 * RTK Query clones each response, and expo/fetch then decodes both copies in JavaScript, which takes
 * several times as long as parsing them. So an API response is decoded natively and buffered first.
 */
export async function nativeFetch(request: Request): Promise<Response> {
  const response = await fetch(request);
  if (request.headers.get('Accept') !== 'application/json') return response;

  const text = await readText(response, request.signal);
  // When the connection drops, Android resolves `text()` with what has arrived. A partial body
  // fails to parse, but RTK Query would take an empty one for `null`.
  if (text === '' && response.ok && response.status !== NO_CONTENT_STATUS) {
    throw new Error(`The body of url=${response.url} is missing: status=${response.status}`);
  }
  return new Response(text || null, { status: response.status, headers: response.headers });
}
