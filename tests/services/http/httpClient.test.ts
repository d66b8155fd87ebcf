import { z } from 'zod';

import { createFaultyLink, type LinkFault, PORTAL_HTML } from '~/dev/standIns/faultyLink';
import { createSwitchableConnectivity } from '~/dev/standIns/switchableConnectivity';
import { createHttpClient } from '~/services/http/httpClient';
import { runWithRetries, startMemoryServer } from '~/tests/support/testDevice';

function sendHealthRequest(faults: LinkFault[], isOnline = true) {
  const serverAdapter = jest.fn(startMemoryServer().adapter);
  const link = createFaultyLink(serverAdapter);
  link.setFault(() => faults.shift() ?? null);
  const client = createHttpClient(
    { apiUrl: 'https://api.shoredays.test', adapter: link.adapter },
    createSwitchableConnectivity(isOnline)
  );
  const reply = client.sendRequest({
    method: 'GET',
    path: '/health',
    expectedStatus: 200,
    replySchema: z.object({ status: z.literal('ok') }),
  });
  return { reply: runWithRetries(reply), routes: link.routes, serverAdapter };
}

it.each<[LinkFault]>([['lostRequest'], ['lostReply'], [{ status: 502, body: 'Bad gateway' }]])(
  'succeeds on the third attempt after %j twice',
  async (fault) => {
    const { reply } = sendHealthRequest([fault, fault]);

    await expect(reply).resolves.toEqual({ status: 'ok' });
  }
);

it('stops after three attempts in all', async () => {
  const { reply, routes } = sendHealthRequest(Array(4).fill('lostRequest'));

  await expect(reply).rejects.toMatchObject({ code: 'unreachable' });
  expect(routes).toHaveLength(3);
});

it('rejects a 4xx with the API code after one attempt', async () => {
  const body = { code: 'rate_limited', message: 'Too many requests' };
  const { reply, routes } = sendHealthRequest([{ status: 429, body }]);

  await expect(reply).rejects.toMatchObject({ code: 'rate_limited' });
  expect(routes).toHaveLength(1);
});

it.each([200, 302, 401, 403])(
  'treats portal HTML with status %i as unreachable',
  async (status) => {
    const { reply } = sendHealthRequest([{ status, body: PORTAL_HTML }]);

    await expect(reply).rejects.toMatchObject({ code: 'unreachable' });
  }
);

it('sends nothing while offline', async () => {
  const { reply, routes } = sendHealthRequest([], false);

  await expect(reply).rejects.toMatchObject({ code: 'offline' });
  expect(routes).toEqual([]);
});

it('asks the platform not to cache the reply', async () => {
  const { reply, serverAdapter } = sendHealthRequest([]);

  await reply;

  expect(serverAdapter.mock.lastCall?.[0].headers['Cache-Control']).toBe('no-store');
});
