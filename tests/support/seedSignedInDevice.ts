import type { MemoryServer, SeededUser } from '~/dev/memoryServer/memoryServer';
import { createFakePushGateway } from '~/dev/standIns/fakePushGateway';
import { createSwitchableConnectivity } from '~/dev/standIns/switchableConnectivity';
import type { AccountServices } from '~/services/accountServices';
import { createSession } from '~/services/session/session';

export const TEST_EMAIL = 'crew@example.com';
export const TEST_PASSWORD = 'correct horse battery';

/**
 * Leaves the storage and token store of `services` as a real sign-in and sync would, without using
 * its link, connectivity or push gateway. It creates the user unless `server` already has it.
 */
export async function seedSignedInDevice(
  services: AccountServices,
  server: MemoryServer,
  user: Partial<SeededUser> = {}
): Promise<void> {
  const { email = TEST_EMAIL, password = TEST_PASSWORD } = user;
  if (!server.hasUser(email)) server.seedUser({ ...user, email, password });

  const session = createSession({
    ...services,
    httpTransport: { ...services.httpTransport, adapter: server.adapter },
    connectivity: createSwitchableConnectivity(),
    createPushGateway: createFakePushGateway,
  });
  session.setForeground(false);
  await session.accountActions.signIn(email, password);
  await session.recordActions.syncNow();
  const { failureCode } = session.syncStatus.getValue();
  await session.stop();
  if (failureCode) throw new Error(`Seeding the device failed with ${failureCode}`);
}
