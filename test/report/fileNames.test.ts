import {
  createOriginalFileName,
  createReportFileName,
} from '../../src/report/fileNames';

const TIMESTAMP = { instant: '2027-03-14T09:42:07Z', utcOffsetMinutes: 60 };

it.each([
  ['Blue hatchback handover', 'blue-hatchback-handover'],
  ['Flat 7/f: box', 'flat-7-f-box'],
  ['東京 301', '東京-301'],
  ['🚗', 'inspection'],
  ['❤️ Van', 'van'],
  ['../..', 'inspection'],
  ['Café Müller', 'café-müller'],
  ['Cafe\u0301', 'café'],
  ['किराये का घर', 'किराये-का-घर'],
  ['Sam’s #2 car? 100%', 'sams-2-car-100'],
  ['C:\\temp\\\u202Efdp\n', 'c-temp-fdp'],
])('names the report of %j %s', (title, slug) => {
  expect(createReportFileName(title, TIMESTAMP)).toBe(
    `${slug}_20270314-1042.pdf`,
  );
});

it.each(['東', '한', '𠮷', 'ậ', `e${'\u0301'.repeat(300)}`])(
  'keeps names within 255 bytes for 80 multibyte characters (case %#)',
  (character) => {
    const name = createOriginalFileName(character.repeat(80), TIMESTAMP);

    expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThanOrEqual(255);
    expect(name).toMatch(/^\p{L}+_20270314/u);
  },
);

it.each([
  [60, 'van_20270314-104207_UTC+0100.jpg'],
  [-210, 'van_20270314-061207_UTC-0330.jpg'],
])('names an original at offset %i %s', (utcOffsetMinutes, expected) => {
  const capturedAt = { ...TIMESTAMP, utcOffsetMinutes };

  expect(createOriginalFileName('Van', capturedAt)).toBe(expected);
});
