import { parseMixerInfo } from '../protocol';

function parseModel(model) {
  const args = ['0.0.0.0', 'Hall', model, '1.0'].map(value => ({ tag: 's', value }));
  return parseMixerInfo({ address: '/xinfo', args }, { host: '127.0.0.1', port: 10_023 });
}

it.each([
  ['X32RACK', 32, 16],
  ['M32R', 32, 16],
  ['XR18V2', 16, 6],
  ['X18', 16, 6],
  ['MR18', 16, 6],
  ['XR16', 16, 4],
  ['MR12', 12, 2],
])('gives %s %i channels and %i buses', (model, channelCount, busCount) => {
  expect(parseModel(model).layout).toMatchObject({ channelCount, busCount });
});

it('rejects an unsupported model', () => {
  expect(parseModel('WING')).toBeNull();
});

it('takes the host from the source of the packet', () => {
  expect(parseModel('X32').mixer.host).toBe('127.0.0.1');
});
