import createAppConfig from '../../../app.config';
import { colors } from '../../theme';
import { ALERT_SIGNALS } from '../alertSignals';

// The plugins run in Node during prebuild, where `npm run check:native` covers them.
jest.mock('expo/config-plugins', () => ({
  withAndroidStyles: (config) => config,
  withEntitlementsPlist: (config) => config,
  withGradleProperties: (config) => config,
  withInfoPlist: (config) => config,
}));

function createConfig(environment) {
  jest.replaceProperty(process, 'env', environment);
  try {
    return createAppConfig();
  } finally {
    jest.restoreAllMocks();
  }
}

function getPluginOptions(config, pluginName) {
  return config.plugins.find(([name]) => name === pluginName)[1];
}

describe.each(['production', undefined])('with NODE_ENV %s', (NODE_ENV) => {
  test.each([undefined, '', 'http://192.168.1.20:8000', 'api.example.org', 'https://'])(
    'API_URL %j is refused',
    (API_URL) => {
      expect(() => createConfig({ NODE_ENV, API_URL })).toThrow('API_URL must be an HTTPS');
    },
  );
});

test('development accepts an HTTP address', () => {
  const { extra } = createConfig({ NODE_ENV: 'development', API_URL: 'http://192.168.1.20:8000' });
  expect(extra.apiUrl).toBe('http://192.168.1.20:8000');
});

test('development needs no variable', () => {
  expect(createConfig({ NODE_ENV: 'development' }).extra).toEqual({
    hasAndroidMapKey: false,
    hasIosMapKey: false,
  });
});

test('a trailing slash is removed from the address', () => {
  const { extra } = createConfig({ API_URL: 'https://example.org/stagewatch/' });
  expect(extra.apiUrl).toBe('https://example.org/stagewatch');
});

test('an empty map key counts as missing', () => {
  const { extra } = createConfig({ NODE_ENV: 'development', GOOGLE_MAPS_ANDROID_KEY: '' });
  expect(extra.hasAndroidMapKey).toBe(false);
});

test('the native colours are those of the theme', () => {
  const config = createConfig({ NODE_ENV: 'development' });
  expect(config).toMatchObject({ primaryColor: colors.accent, backgroundColor: colors.page });
  expect(getPluginOptions(config, 'expo-splash-screen').backgroundColor).toBe(colors.panel);
});

test('the sound of every alert is installed for notifications', () => {
  const config = createConfig({ NODE_ENV: 'development' });
  expect(getPluginOptions(config, 'expo-notifications').sounds).toEqual(
    Object.values(ALERT_SIGNALS).map(({ soundFileName }) => `./assets/sounds/${soundFileName}`),
  );
});
