import { DEFAULT_PORT, formatAddress, parseAddress } from '../local/address';

it.each([
  '192.168.1.20',
  ' 192. 168.1.20\n',
  '192,168,1,20',
  '192.168.001.020',
  '\u200e192.168.1.20',
])('parses %j with the default port', text =>
  expect(parseAddress(text)).toEqual({ host: '192.168.1.20', port: DEFAULT_PORT }),
);

it.each(['192.168.1.20', '192.168.1.20:50000'])('formats %s as it was typed', text => {
  expect(formatAddress(parseAddress(text))).toBe(text);
});

it.each(['', '192.168.1', '192.168.1.256', '192.168.1.20:0', '192.168.1.20:70000', 'K7M2QX'])(
  'rejects %j',
  text => {
    expect(() => parseAddress(text)).toThrow(
      expect.objectContaining({ code: 'local_address_invalid' }),
    );
  },
);
