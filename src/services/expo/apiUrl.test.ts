import { resolveApiUrl } from './apiUrl';

describe('in development', () => {
  const sources = { configuredUrl: undefined, hostUri: '192.168.0.12:8081', isDevelopment: true };

  it('uses port 8080 on the host of the development server', () => {
    expect(resolveApiUrl(sources)).toBe('http://192.168.0.12:8080');
  });

  it('prefers the configured address', () => {
    expect(resolveApiUrl({ ...sources, configuredUrl: 'http://10.0.0.5:9000' })).toBe(
      'http://10.0.0.5:9000',
    );
  });

  it('names the setting when there is no address', () => {
    expect(() => resolveApiUrl({ ...sources, hostUri: undefined })).toThrow('EXPO_PUBLIC_API_URL');
  });
});

describe('in a release build', () => {
  const sources = { hostUri: '192.168.0.12:8081', isDevelopment: false };

  it('uses the configured address without its trailing slash', () => {
    expect(resolveApiUrl({ ...sources, configuredUrl: 'https://api.example.com/' })).toBe(
      'https://api.example.com',
    );
  });

  it.each(['http://api.example.com', '', undefined])('rejects the address %p', (configuredUrl) => {
    expect(() => resolveApiUrl({ ...sources, configuredUrl })).toThrow('must start with https://');
  });
});
