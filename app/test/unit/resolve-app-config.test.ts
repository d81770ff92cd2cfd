import { DEFAULT_MAP_STYLE_URL } from '@atobanashi/contract/core/map-style';
import { describe, expect, it } from 'vitest';
import { resolveAppConfig } from '../../src/platform/common/resolve-app-config';

const ORIGIN = 'https://atobanashi.example';

describe('serverUrl', () => {
  it('is SERVER_URL when that is set', () => {
    const config = resolveAppConfig(
      { serverUrl: ORIGIN, serverPort: '3000' },
      'http://localhost:8081',
    );
    expect(config.serverUrl).toBe(ORIGIN);
  });

  it('defaults to the origin that served the bundle', () => {
    expect(resolveAppConfig({}, ORIGIN).serverUrl).toBe(ORIGIN);
  });

  it.each(['localhost', '192.168.1.20', '[::1]'])(
    'is SERVER_PORT on the bundle host %s',
    (host) => {
      const config = resolveAppConfig({ serverPort: '3000' }, `http://${host}:8081`);
      expect(config.serverUrl).toBe(`http://${host}:3000`);
    },
  );

  it('is required when the bundle is embedded', () => {
    expect(() => resolveAppConfig({}, null)).toThrow('SERVER_URL');
  });
});

describe('mapStyleUrl', () => {
  it('has a default', () => {
    expect(resolveAppConfig({}, ORIGIN).mapStyleUrl).toBe(DEFAULT_MAP_STYLE_URL);
  });

  it('resolves a path against the server', () => {
    const config = resolveAppConfig({ mapStyleUrl: '/map/style.json' }, ORIGIN);
    expect(config.mapStyleUrl).toBe(`${ORIGIN}/map/style.json`);
  });

  it('keeps an absolute URL', () => {
    const mapStyleUrl = 'https://tiles.example/style.json?key=1';
    expect(resolveAppConfig({ mapStyleUrl }, ORIGIN).mapStyleUrl).toBe(mapStyleUrl);
  });
});
