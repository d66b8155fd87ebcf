import { createMemoryServer } from '~/dev/memoryServer/memoryServer';
import type { CodePurpose } from '~/dev/memoryServer/userDirectory';
import type { ServerConnection } from '~/dev/standIns/accountStandIns';

/** A running implementation of the API. */
export interface ContractServer extends Required<ServerConnection> {
  /** Waits for the first such mail to `email`. */
  readMailedCode(email: string, purpose: CodePurpose): Promise<string>;
  /** Backs up the user's data, and returns the function that restores the backup. */
  createBackup(email: string): Promise<() => Promise<void>>;
  stop(): Promise<void>;
}

export async function startInMemoryServer(): Promise<ContractServer> {
  const server = createMemoryServer();
  return {
    apiUrl: 'https://api.shoredays.test',
    adapter: server.adapter,
    openLiveSocket: server.openLiveSocket,
    readMailedCode: async (email, purpose) => server.getMailedCode(email, purpose)!,
    async createBackup(email) {
      const backup = server.createBackup(email);
      return async () => server.restoreBackup(email, backup);
    },
    async stop() {},
  };
}
