// The Android emulator reaches its host at 10.0.2.2. The iOS simulator shares the host's loopback.
const DEBUG_API_URLS = { android: 'http://10.0.2.2:8000', ios: 'http://127.0.0.1:8000' };

function getApiUrl(api) {
  const apiUrl = api.cache.using(() => process.env.KVINTA_API_URL?.trim() ?? '');
  const isRelease = api.env('production');
  if (!apiUrl && !isRelease) {
    return DEBUG_API_URLS[api.caller(caller => caller?.platform)] ?? DEBUG_API_URLS.ios;
  }

  // Release builds block plain HTTP.
  const urlPattern = isRelease ? /^https:\/\/\S+$/ : /^https?:\/\/\S+$/;
  if (!urlPattern.test(apiUrl)) {
    throw new Error(
      `KVINTA_API_URL="${apiUrl}" is not valid. Set it to the server's URL, such as ` +
        'https://api.example.com. A release bundle requires it, with https.',
    );
  }
  return apiUrl.replace(/\/+$/, '');
}

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-define', { KVINTA_API_URL: getApiUrl(api) }],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
});
