import { transformSync } from '@babel/core';

function compileApiUrl(apiUrl, envName, platform = 'ios') {
  jest.replaceProperty(process, 'env', { ...process.env, KVINTA_API_URL: apiUrl });
  const options = { filename: 'example.js', envName, caller: { name: 'metro', platform } };
  return transformSync('apiUrl = KVINTA_API_URL;', options).code;
}

afterEach(() => jest.restoreAllMocks());

it('inlines KVINTA_API_URL without its trailing slash', () => {
  const code = compileApiUrl('https://api.example.com/', 'production');

  expect(code).toContain('"https://api.example.com"');
});

it.each(['', 'http://api.example.com', 'api.example.com'])(
  'fails a release bundle with KVINTA_API_URL="%s"',
  apiUrl => {
    expect(() => compileApiUrl(apiUrl, 'production')).toThrow(`KVINTA_API_URL="${apiUrl}"`);
  },
);

it.each([
  ['android', 'http://10.0.2.2:8000'],
  ['ios', 'http://127.0.0.1:8000'],
])('defaults a debug bundle for %s to %s', (platform, expectedUrl) => {
  expect(compileApiUrl('', 'development', platform)).toContain(`"${expectedUrl}"`);
});
