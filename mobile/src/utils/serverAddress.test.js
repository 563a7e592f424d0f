import { serverAddressSchema } from './serverAddress';

test.each([
  [' Family.Example.org/ ', 'https://family.example.org'],
  ['https://example.org/family/api/', 'https://example.org/family'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['HTTP://nas.local:3000', 'http://nas.local:3000'],
  ['localhost:3000', 'http://localhost:3000'],
  ['100.101.1.2:3000', 'http://100.101.1.2:3000'],
  ['[fd12::1]:3000', 'http://[fd12::1]:3000'],
])('"%s" is read as %s', (typed, url) => {
  expect(serverAddressSchema.validateSync(typed)).toBe(url);
});

test.each(['http://example.org', 'http://172.32.0.1', 'http://192.168.1.20.example.org', 'http://134744072'])(
  'plain HTTP to %s is refused, as it would cross the internet',
  (typed) => expect(() => serverAddressSchema.validateSync(typed)).toThrow(/needs https/),
);

test.each(['my server', 'ftp://example.org', 'https://me@example.org', '  '])('"%s" is not an address', (typed) => {
  expect(() => serverAddressSchema.validateSync(typed)).toThrow(/address/);
});
