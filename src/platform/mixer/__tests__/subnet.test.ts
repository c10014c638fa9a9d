import { listSubnetHosts } from '../subnet';

it.each(['255.255.255.0', '255.255.0.0', null])('lists the /24 for the mask %s', mask => {
  const hosts = listSubnetHosts('10.0.5.7', mask);

  expect(hosts).toHaveLength(253);
  expect([hosts[0], hosts.at(-1)]).toEqual(['10.0.5.1', '10.0.5.254']);
});

it('omits the own, network and broadcast addresses of a narrow subnet', () => {
  expect(listSubnetHosts('10.0.5.9', '255.255.255.252')).toEqual(['10.0.5.10']);
});
