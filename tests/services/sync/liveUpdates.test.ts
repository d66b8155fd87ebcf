import type { LiveSocketHandlers } from '~/services/sync/liveSocket';
import { createLiveUpdates } from '~/services/sync/liveUpdates';
import { flushPromises } from '~/tests/support/testDevice';

async function enableLiveUpdates(getAccessToken = async () => 'access-token') {
  jest.useFakeTimers();
  const sockets: (LiveSocketHandlers & { url: string; send: jest.Mock; close: jest.Mock })[] = [];
  const onSignal = jest.fn();
  const liveUpdates = createLiveUpdates({
    apiUrl: 'https://api.shoredays.test/',
    getAccessToken,
    onSignal,
    openLiveSocket(url, handlers) {
      const socket = { ...handlers, url, send: jest.fn(), close: jest.fn() };
      sockets.push(socket);
      return socket;
    },
  });
  liveUpdates.setEnabled(true);
  await flushPromises();
  return { liveUpdates, sockets, onSignal };
}

it('sends the access token in the first message and not in the URL', async () => {
  const { sockets } = await enableLiveUpdates();

  sockets[0]!.onOpen();

  expect(sockets[0]!.url).toBe('wss://api.shoredays.test/sync/live');
  expect(sockets[0]!.send.mock.calls).toEqual([['{"accessToken":"access-token"}']]);
});

it.each(['ready', 'changed'])('asks for a pull on "%s"', async (type) => {
  const { sockets, onSignal } = await enableLiveUpdates();

  sockets[0]!.onMessage(JSON.stringify({ type }));

  expect(onSignal).toHaveBeenCalledTimes(1);
});

it('asks for a pull when the server refuses the token', async () => {
  const { sockets, onSignal } = await enableLiveUpdates();

  sockets[0]!.onClose(4401);

  expect(onSignal).toHaveBeenCalledTimes(1);
});

it('waits longer before each reconnection', async () => {
  const { sockets } = await enableLiveUpdates();
  sockets[0]!.onClose(1006);
  await jest.advanceTimersByTimeAsync(2000);

  sockets[1]!.onClose(1006);

  await jest.advanceTimersByTimeAsync(2000);
  expect(sockets).toHaveLength(2);
  await jest.advanceTimersByTimeAsync(2000);
  expect(sockets).toHaveLength(3);
});

it('tries again when no access token could be fetched', async () => {
  const getAccessToken = jest.fn().mockRejectedValueOnce(new Error()).mockResolvedValue('token');
  const { sockets } = await enableLiveUpdates(getAccessToken);

  await jest.advanceTimersByTimeAsync(2000);

  expect(sockets).toHaveLength(1);
});

it('closes the socket when it is disabled', async () => {
  const { liveUpdates, sockets } = await enableLiveUpdates();

  liveUpdates.setEnabled(false);

  expect(sockets[0]!.close).toHaveBeenCalledTimes(1);
});

it('does not reconnect after it is disabled', async () => {
  const { liveUpdates, sockets } = await enableLiveUpdates();
  sockets[0]!.onClose(1006);

  liveUpdates.setEnabled(false);
  await jest.advanceTimersByTimeAsync(600_000);

  expect(sockets).toHaveLength(1);
});
