import Constants from 'expo-constants';

export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') {
    throw new Error('extra.apiUrl is missing from the app config. Set EXPO_PUBLIC_API_URL.');
  }
  return apiUrl;
}
