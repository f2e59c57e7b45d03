import assert from 'node:assert/strict';
import { runExpo } from './expoCli';
import { mobileDirectory } from './paths';
import { runScript } from './runScript';

const expectedPermissions = {
  android: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'VIBRATE'].map(
    (name) => `android.permission.${name}`,
  ),
  iosUsageKeys: ['NSCalendarsUsageDescription', 'NSLocationWhenInUseUsageDescription'],
  iosBackgroundModes: ['fetch', 'processing'],
  iosEntitlements: [],
};

interface IntrospectedConfig {
  locales: Record<string, { ios: object }>;
  _internal: {
    modResults: {
      android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
      ios: { infoPlist: { UIBackgroundModes: string[] }; entitlements: object };
    };
  };
}

function listUsageKeys(dictionary: object): string[] {
  return Object.keys(dictionary)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

runScript(async () => {
  const output = await runExpo(mobileDirectory, ['config', '--type', 'introspect', '--json']);
  const config: IntrospectedConfig = JSON.parse(output);
  const { android, ios } = config._internal.modResults;

  assert.deepEqual(
    {
      android: android.manifest.manifest['uses-permission']
        .filter((element) => element.$['tools:node'] !== 'remove')
        .map((element) => element.$['android:name'])
        .sort(),
      iosUsageKeys: listUsageKeys(ios.infoPlist),
      iosBackgroundModes: ios.infoPlist.UIBackgroundModes.sort(),
      iosEntitlements: Object.keys(ios.entitlements),
    },
    expectedPermissions,
  );
  for (const [language, texts] of Object.entries(config.locales)) {
    assert.deepEqual(
      { [language]: listUsageKeys(texts.ios) },
      { [language]: expectedPermissions.iosUsageKeys },
    );
  }
  console.log('The app requests only the expected permissions.');
});
