import { expect, test } from 'vitest';
import { readDevelopmentConfig } from '../dev/config';
import { getMapSources } from '../src/core/http/map-sources';

const MAP_STYLE_URL = 'https://styles.example/day.json';

test('the default style allows only its own host', () => {
  expect(getMapSources(readDevelopmentConfig({}))).toEqual(['https://tiles.openfreemap.org']);
});

test('another style may load from any HTTPS host', () => {
  expect(getMapSources(readDevelopmentConfig({ MAP_STYLE_URL }))).toContain('https:');
});

test('MAP_ORIGINS narrows the hosts of another style', () => {
  const config = readDevelopmentConfig({ MAP_STYLE_URL, MAP_ORIGINS: 'https://*.tiles.example' });

  expect(getMapSources(config)).toEqual(['https://styles.example', 'https://*.tiles.example']);
});

test('a malformed MAP_ORIGINS stops the start', () => {
  expect(() => readDevelopmentConfig({ MAP_ORIGINS: 'tiles.example;' })).toThrow('MAP_ORIGINS');
});
