/** As JSON text, since some of these cannot be made with `JSON.stringify`. */
const ODD_VALUES = [
  ...['null', 'true', '[]', '{}', '[null]', '[[]]', '{"length":1e9}', '{"toString":1}'],
  ...['0', '-0', '-1', '0.5', '1e-320', '2147483648', '9007199254740993', '1e308', '1e999'],
  ...['{"__proto__":{"polluted":1}}', '{"constructor":{"prototype":{"polluted":1}}}'],
  '['.repeat(3000) + ']'.repeat(3000),
  ...[
    ...[
      '',
      ' ',
      '7',
      '\0',
      'a\0b',
      '\ud800',
      '\udc00'.repeat(80),
      '😀'.repeat(80),
      'x'.repeat(5000),
    ],
    ...['__proto__', 'constructor', "'); --", '../..', '%', 'a\r\nb: c'],
    ...['0000-01-01', '1900-01-01', '2026-02-30', '2199-12-31', '9999-12-31'],
    ...['0000-01-01T00:00:00Z', '1900-01-01T00:00:00+14:00', '1900-01-01T00:00:00Z'],
    ...['1900-01-03T00:00:00Z', '2199-12-28T23:59:59.999Z'],
    ...['2199-12-31T23:59:59.999Z', '2199-12-31T23:59:59-12:00', '9999-12-31T23:59:59Z'],
  ].map(text => JSON.stringify(text)),
];

const HOLE = '@hole@';

function* withOneChange(value) {
  yield HOLE;
  if (typeof value !== 'object' || value === null) return;
  if (Array.isArray(value)) yield [...value, ...value];
  for (const [key, inner] of Object.entries(value)) {
    for (const changed of [undefined, ...withOneChange(inner)]) {
      yield Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: changed });
    }
  }
}

/** The JSON of `valid` with each part in turn left out, repeated or replaced by each odd value. */
export const mutationsOf = valid =>
  [...withOneChange(valid)].flatMap(changed => {
    const text = JSON.stringify(changed);
    return text.includes(HOLE) ? ODD_VALUES.map(odd => text.replace(`"${HOLE}"`, () => odd)) : text;
  });

/** The same values as text, for an address or a file. */
export const ODD_TEXTS = ODD_VALUES.map(odd => (odd.startsWith('"') ? JSON.parse(odd) : odd));

export const BROKEN_BODIES = [
  ['application/json', ''],
  ['application/json', '{"a":'],
  ['application/json', Buffer.from([0x22, 0xff, 0xfe, 0x22])],
  ['application/json', '['.repeat(200_000) + ']'.repeat(200_000)],
  ['application/json; charset=utf-16', '{}'],
  ['text/plain', 'hello'],
  ['text/csv', '\0"\n,"'],
  ['application/xml', '<a/>'],
  ['application/x-www-form-urlencoded', '__proto__[a]=%zz&userid=%00'],
  [';', '{}'],
  ['multipart/form-data', '--x'],
  ['multipart/form-data; boundary=x', '--x--'],
  [
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
  ],
  [
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="__proto__"\r\n\r\na\r\n--x--',
  ],
].map(([type, raw]) => ({ type, raw }));
