import { type Session, TokenRefreshError } from '../session/createSession';
import type { HttpRequest, HttpResult, Transport } from './createTransport';

type Headers = Record<string, string>;

export interface HttpClient {
  /** Sends `request` as the current user, with one token refresh after a 401. Never throws. */
  request: Transport;
  /**
   * Calls `send` with the Authorization header, and once more after a refresh when
   * `isUnauthorized(result)`. Throws `TokenRefreshError` when the refresh gets no verdict.
   */
  authorize<Result>(
    send: (headers: Headers) => Promise<Result>,
    isUnauthorized: (result: Result) => boolean,
  ): Promise<Result>;
}

function buildHeaders(accessToken: string | null): Headers {
  return accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
}

export function createHttpClient(transport: Transport, session: Session): HttpClient {
  const authorize: HttpClient['authorize'] = async (send, isUnauthorized) => {
    const accessToken = await session.getAccessToken();
    const userId = session.getState().user?.id;
    const result = await send(buildHeaders(accessToken));
    if (!accessToken || !isUnauthorized(result)) return result;

    const nextAccessToken = await session.refreshAccessToken(accessToken);
    // A request must not be repeated as a user who signed in while it was in flight.
    if (nextAccessToken && session.getState().user?.id !== userId) return result;
    // Without a token the repeat is anonymous, which is enough for public data.
    return send(buildHeaders(nextAccessToken));
  };

  async function request<Data>(args: HttpRequest): Promise<HttpResult<Data>> {
    try {
      return await authorize(
        (headers) => transport<Data>({ ...args, headers: { ...args.headers, ...headers } }),
        ({ error }) => error?.status === 401,
      );
    } catch (error) {
      if (error instanceof TokenRefreshError) return { error: error.requestError };
      throw error;
    }
  }

  return { request, authorize };
}
