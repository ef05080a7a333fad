import { expect, test } from 'vitest';
import { mapCells } from '../../src/core/results/addressMap';
import { hostRows, sortRows } from '../../src/core/results/hostRows';
import { searchHosts } from '../../src/core/results/search';
import { uniformAddresses } from '../../src/core/results/uniform';
import { device, host, record } from '../support/records';

const scanRecord = record(
  [
    host('10.0.0.100', [102, 80], [502], { name: 'plc-10' }),
    host('10.0.0.9', [], [102, 502, 80]),
    host('10.0.0.21', [502], [80], { name: 'wago-dns' }),
    host('10.0.0.3'),
  ],
  {
    devices: [
      device('10.0.0.21', {
        name: 'PLC-2',
        manufacturer: 'Weidmüller',
        note: 'Boiler in Straße 4',
        tags: ['Café'],
      }),
    ],
  },
);
const rows = hostRows(scanRecord);
const getLastOctets = (hostList) => hostList.map(({ ip }) => Number(ip.split('.')[3]));

test.each([
  ['  ', [9, 21, 100]],
  ['502', [21]],
  ['s7COMM', [100]],
  ['weidmuller', [21]],
  ['CAFE strasse', [21]],
  ['wago', [21]],
  ['plc', [21, 100]],
  ['plc, boiler', [21]],
  ['boiler modbus', [21]],
  ['boiler http', []],
  ['010.000.000.021', [21]],
  ['10,0,0,9', [9]],
  ['.*', []],
])('searching for %j finds %j', (query, expected) =>
  expect(getLastOctets(searchHosts(rows, query))).toEqual(expected),
);

test.each([
  ['ip', [9, 21, 100]],
  ['name', [21, 100, 9]],
  ['openPorts', [100, 21, 9]],
])('sorts by %s', (order, expected) => expect(getLastOctets(sortRows(rows, order))).toEqual(expected));

test('sorting by name ignores case and accents', () => {
  const hosts = ['Zelle', 'ölpumpe', 'Ofen', 'abfüller'].map((name, index) =>
    host(`10.0.0.${index + 1}`, [80], [], { name }),
  );
  const sortedNames = sortRows(hostRows(record(hosts)), 'name').map(({ name }) => name);
  expect(sortedNames).toEqual(['abfüller', 'Ofen', 'ölpumpe', 'Zelle']);
});

test('the map tells silent addresses from left-out and unchecked ones', () => {
  const hosts = [
    host('10.0.0.1', [80]),
    host('10.0.0.2', [], [80]),
    host('10.0.0.3'),
    host('10.0.0.4', [], [], { caveat: 'noRoute' }),
  ];
  expect(mapCells('10.0.0.0/29', ['10.0.0.5'], hosts).map(({ state }) => state)).toEqual([
    'open',
    'closed',
    'silent',
    'unchecked',
    'leftOut',
    'unchecked',
  ]);
});

test.each([
  [254, 250, 250],
  [14, 13, 13],
  [254, 120, 0],
  [1, 1, 0],
])('of %i addresses, %i that answer alike make %i suspect', (size, alike, suspect) => {
  const hosts = Array.from({ length: size }, (_, index) =>
    host(`10.0.1.${index + 1}`, [], index < alike ? [80] : []),
  );
  expect(uniformAddresses(record(hosts, { totalHosts: size })).size).toBe(suspect);
});
