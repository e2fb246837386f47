import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { TestServer } from './startServer';

interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Returns the messages that `recipient` has received by SMTP, oldest first. */
export async function readMail(server: TestServer, recipient: string): Promise<Mail[]> {
  const fileNames = (await readdir(server.mailDirectory)).filter((name) => name.endsWith('.json'));
  const texts = await Promise.all(
    fileNames.sort().map((name) => readFile(path.join(server.mailDirectory, name), 'utf8')),
  );
  return texts.map((text) => JSON.parse(text) as Mail).filter((mail) => mail.to === recipient);
}

/** Returns the newest code. `POST /auth/request` answers after the mail has been delivered. */
export async function readSignInCode(server: TestServer, email: string): Promise<string> {
  const code = (await readMail(server, email)).at(-1)?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`The newest mail to ${email} has no sign-in code`);
  return code;
}
