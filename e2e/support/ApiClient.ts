import type { SessionRead } from '../../src/api/generated/endpoints';

export interface UploadedFile {
  name: string;
  content: string | Uint8Array;
}

/** Calls the API as one user, or anonymously. A response other than 2xx throws. */
export class ApiClient<Session extends SessionRead | null = SessionRead> {
  constructor(
    readonly apiUrl: string,
    readonly session: Session,
  ) {}

  get<Result>(path: string) {
    return this.send<Result>('GET', path);
  }

  post<Result>(path: string, body?: object) {
    return this.send<Result>('POST', path, body);
  }

  put<Result>(path: string, body?: object) {
    return this.send<Result>('PUT', path, body);
  }

  patch<Result>(path: string, body: object) {
    return this.send<Result>('PATCH', path, body);
  }

  delete(path: string) {
    return this.send<undefined>('DELETE', path);
  }

  /** Posts `file` as the multipart field `file`. */
  upload<Result>(path: string, file: UploadedFile) {
    const form = new FormData();
    form.append('file', new Blob([Buffer.from(file.content)]), file.name);
    return this.send<Result>('POST', path, form);
  }

  private async send<Result>(method: string, path: string, body?: object): Promise<Result> {
    const isForm = body instanceof FormData;
    const response = await fetch(this.apiUrl + path, {
      method,
      headers: {
        ...(this.session && { Authorization: `Bearer ${this.session.accessToken}` }),
        ...(!isForm && { 'Content-Type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Result;
  }
}
