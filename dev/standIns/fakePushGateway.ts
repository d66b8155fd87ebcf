import type { PushGateway, PushPlatform } from '~/services/push/pushGateway';

export type PushGatewayCall =
  | { method: 'register'; userId: string; token: string; platform: PushPlatform }
  | { method: 'unregister'; token: string };

export interface FakePushGateway extends PushGateway {
  /** Every call in order, failed ones included. */
  readonly calls: PushGatewayCall[];
  setFailing(isFailing: boolean): void;
}

export function createFakePushGateway(): FakePushGateway {
  const calls: PushGatewayCall[] = [];
  let shouldFail = false;

  async function recordCall(call: PushGatewayCall): Promise<void> {
    calls.push(call);
    if (shouldFail) throw new Error(`PushGateway.${call.method} failed`);
  }

  return {
    calls,
    setFailing(isFailing) {
      shouldFail = isFailing;
    },
    register: (userId, token, platform) =>
      recordCall({ method: 'register', userId, token, platform }),
    unregister: (token) => recordCall({ method: 'unregister', token }),
  };
}
