import { useLocalSearchParams } from 'expo-router';

/** Returns the address and code of a mailed link, or an empty string for each that is absent. */
export function useLinkParams(): { email: string; code: string } {
  const { email, code } = useLocalSearchParams();
  return {
    email: typeof email === 'string' ? email : '',
    code: typeof code === 'string' ? code : '',
  };
}
