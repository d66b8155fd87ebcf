import { type AxiosAdapter, AxiosError } from 'axios';
import noop from 'lodash/noop';

import { getRoute, settleReply } from './axiosReply';

export type LinkFault =
  /** The server never sees the request. */
  | 'lostRequest'
  /** The server handles the request, and the device times out. */
  | 'lostReply'
  /** This reply comes in place of the server's, which never sees the request. */
  | { status: number; body?: unknown };

type ChooseFault = (route: string) => LinkFault | null;

/** The network between one device and a server. A route is written as `GET /sync`. */
export interface FaultyLink {
  adapter: AxiosAdapter;
  /** The route of every attempt, in order. */
  readonly routes: string[];
  setFault(fault: LinkFault | ChooseFault | null): void;
  /** Holds back the replies to `route`, or all replies, until the returned function is called. */
  holdReplies(route?: string): () => void;
}

export const PORTAL_HTML = '<!doctype html><title>Sign in to the network</title>';

export function createFaultyLink(serverAdapter: AxiosAdapter): FaultyLink {
  const routes: string[] = [];
  let chooseFault: ChooseFault = () => null;
  let hold: { route?: string; release: Promise<void> } | null = null;

  return {
    routes,
    setFault(fault) {
      chooseFault = typeof fault === 'function' ? fault : () => fault;
    },
    holdReplies(route) {
      let releaseReplies: () => void = noop;
      hold = { route, release: new Promise((resolve) => (releaseReplies = resolve)) };
      return releaseReplies;
    },
    async adapter(config) {
      const route = getRoute(config);
      routes.push(route);
      const fault = chooseFault(route);
      if (fault === 'lostRequest') {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      if (fault !== null && fault !== 'lostReply') {
        return settleReply(config, fault.status, fault.body);
      }

      const reply = serverAdapter(config);
      await reply.catch(noop);
      if (hold && (hold.route ?? route) === route) await hold.release;
      if (fault === 'lostReply') throw new AxiosError('Timeout', AxiosError.ECONNABORTED, config);
      return reply;
    },
  };
}
