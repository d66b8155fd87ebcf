import { create as createAxiosInstance, type Method } from 'axios';
import { randomUUID } from 'node:crypto';

import type { ContractServer } from './contractServer';

import { TEST_PASSWORD } from '~/tests/support/seedSignedInDevice';
import { waitUntil } from '~/tests/support/waitUntil';

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Sends one plain request, without the app's retries and checks. */
export async function callApi(
  server: ContractServer,
  route: string,
  { body, accessToken, since }: { body?: object; accessToken?: string; since?: string } = {}
) {
  const [method, url] = route.split(' ');
  const { status, data } = await createAxiosInstance({ adapter: server.adapter }).request({
    baseURL: server.apiUrl,
    method: method as Method,
    url,
    params: { since },
    data: body,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    validateStatus: () => true,
  });
  return { status, body: data };
}

export async function openSocket(server: ContractServer, accessToken: string) {
  const events: (string | number)[] = [];
  const socket = server.openLiveSocket(`${server.apiUrl.replace('http', 'ws')}/sync/live`, {
    onOpen: () => socket.send(JSON.stringify({ accessToken })),
    onMessage: (text) => events.push(JSON.parse(text).type),
    onClose: (closeCode) => events.push(closeCode),
  });
  await waitUntil(() => events.length > 0);
  return { events, close: socket.close };
}

export async function signUpUser(server: ContractServer) {
  const email = createEmail();
  const credentials = { email, password: TEST_PASSWORD };
  const { body: tokens } = await callApi(server, 'POST /auth/signup', { body: credentials });
  const { accessToken, refreshToken, userId } = tokens;

  return {
    email,
    credentials,
    userId,
    accessToken,
    refreshToken,
    call: (route: string, body?: object) => callApi(server, route, { body, accessToken }),
    push: (body: object) => callApi(server, 'POST /sync', { body, accessToken }),
    pull: async (since?: string) =>
      (await callApi(server, 'GET /sync', { since, accessToken })).body,
  };
}
