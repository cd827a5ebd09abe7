const DEVELOPMENT_API_PORT = 8080;

interface ApiUrlSources {
  /** The value of `EXPO_PUBLIC_API_URL`. */
  configuredUrl: string | undefined;
  /** The `host:port` of the Expo development server. */
  hostUri: string | undefined;
  isDevelopment: boolean;
}

/** Returns the server's address without a trailing slash. Throws if there is no usable one. */
export function resolveApiUrl({ configuredUrl, hostUri, isDevelopment }: ApiUrlSources): string {
  const apiUrl = configuredUrl?.trim().replace(/\/+$/, '');
  if (!isDevelopment && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must start with https:// in a release build, received "${apiUrl ?? ''}".`,
    );
  }
  if (apiUrl) return apiUrl;
  if (!hostUri) throw new Error('EXPO_PUBLIC_API_URL is not set, and Expo reports no hostUri.');
  return `http://${hostUri.replace(/:\d+$/, '')}:${DEVELOPMENT_API_PORT}`;
}
