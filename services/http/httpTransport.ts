import type { AxiosAdapter } from 'axios';

export interface HttpTransport {
  /** The API's base address, such as `https://api.example.com`. */
  apiUrl: string;
  /** Replaces the network. Without it axios uses the platform's own adapter. */
  adapter?: AxiosAdapter;
}
