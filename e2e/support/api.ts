import { expect } from '@playwright/test';
import axios, { create as createAxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { API_URL, MAIL_DIRECTORY } from './environment';

import { type Account, LIST_KEYS } from '~/types/records';

const BATCH_SIZE = 500;

export const PASSWORD = 'browser-test-password';

export const createEmail = () => `crew-${randomUUID().slice(0, 8)}@example.com`;

/** Signs up a user on the real server, and returns a client that acts as another of their devices. */
export async function createUser(account: Account | null, apiUrl = API_URL) {
  const email = createEmail();
  const { data: tokens } = await axios.post(`${apiUrl}/auth/signup`, {
    email,
    password: PASSWORD,
  });
  const client = createAxiosInstance({
    baseURL: apiUrl,
    headers: { Authorization: `Bearer ${tokens.accessToken}` },
  });

  async function pushRecords(records: Partial<Account>) {
    if (records.profile) {
      await client.post('/sync', { profile: records.profile });
    }
    for (const key of Object.values(LIST_KEYS)) {
      const list = records[key] ?? [];
      for (let index = 0; index < list.length; index += BATCH_SIZE) {
        await client.post('/sync', { [key]: list.slice(index, index + BATCH_SIZE) });
      }
    }
  }

  await pushRecords(account ?? {});
  return { email, userId: tokens.userId as string, client, pushRecords };
}

export type User = Awaited<ReturnType<typeof createUser>>;

async function listMails(email: string) {
  const fileNames = (await readdir(MAIL_DIRECTORY)).filter((name) => name.endsWith('.json')).sort();
  const texts = await Promise.all(
    fileNames.map((name) => readFile(path.join(MAIL_DIRECTORY, name), 'utf8'))
  );
  return texts.filter((text) => text.includes(email)).map((text) => JSON.parse(text));
}

/** Waits for the newest mail to `email` whose subject matches, and returns its HTML, code and link. */
export async function waitForMail(email: string, subject: RegExp) {
  const findMail = async () =>
    (await listMails(email)).findLast((mail) => subject.test(mail.subject));
  await expect.poll(findMail).toBeDefined();
  const { text, html } = await findMail();
  return {
    html,
    code: text.match(/[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4}/)[0],
    link: text.match(/http\S+/)[0],
  };
}
