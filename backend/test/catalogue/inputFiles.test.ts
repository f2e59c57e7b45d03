import path from 'node:path';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { parseCsvTable } from '../../src/importers/csv.ts';
import { readInputText } from '../../src/importers/inputFile.ts';
import { createDirectory } from '../support/createDirectory.ts';
import { serveOnLoopback } from '../support/loopback.ts';

const bytesPerMegabyte = 1024 * 1024;

describe('readInputText', () => {
  const text = Buffer.from('Málaga');
  const oversizedText = Buffer.alloc(bytesPerMegabyte + 1, 'a');

  async function readContent(content) {
    return readInputText(
      path.join(await createDirectory({ input: content }), 'input'),
      bytesPerMegabyte,
    );
  }

  test.each([
    ['plain', text],
    ['BOM', Buffer.from('\ufeffMálaga')],
    ['gzip', gzipSync(text)],
    ['ZIP', zipSync({ 'readme.txt': Buffer.from('About'), 'ES.txt': text })],
  ])('reads a %s file', async (_, content) => {
    expect(await readContent(content)).toBe('Málaga');
  });

  test.each([
    ['plain', oversizedText],
    ['gzip', gzipSync(oversizedText)],
    ['ZIP', zipSync({ 'a.txt': oversizedText })],
  ])('refuses a %s file over the size limit', async (_, content) => {
    await expect(readContent(content)).rejects.toThrow('exceeds the limit of 1 MB');
  });

  test.each(['latin1', 'utf16le'])('refuses %s text', async (encoding) => {
    await expect(readContent(Buffer.from('Málaga', encoding))).rejects.toThrow('not UTF-8');
  });

  test('refuses a spreadsheet workbook', async () => {
    const workbook = zipSync({ 'xl/workbook.xml': text, 'xl/styles.xml': text });

    await expect(readContent(workbook)).rejects.toThrow('save a spreadsheet as "CSV UTF-8"');
  });

  test('downloads a URL', async () => {
    const url = await serveOnLoopback((_, response) => response.end(gzipSync(text)));

    expect(await readInputText(url)).toBe('Málaga');
  });

  test('names the status of a failed download', async () => {
    const url = await serveOnLoopback((_, response) => response.writeHead(429).end());

    await expect(readInputText(url)).rejects.toThrow('status 429');
  });

  test('stops a download that never ends at the size limit', async () => {
    const url = await serveOnLoopback((_, response) => response.write(oversizedText));

    await expect(readInputText(url, bytesPerMegabyte)).rejects.toThrow('exceeds the limit');
  });
});

describe('parseCsvTable', () => {
  const columns = { name: { isRequired: true }, lat: { isRequired: true, aliases: ['latitude'] } };

  test.each([
    ['semicolons', 'name;lat\nElm;1'],
    ['tabs', 'name\tlat\nElm\t1'],
    ['CRLF', 'name,lat\r\nElm,1\r\n'],
    ['header case and aliases', ' NAME , Latitude \nElm,1'],
    ['a title row', 'Courses, "2027"; all\n\nname,lat\nElm,1'],
    ['a separator hint', 'sep=;\nname;lat\nElm;1'],
    ['empty rows', 'name,lat\n\n,\nElm,1\n , \n'],
    ['empty trailing columns', 'name,lat,,\nElm,1,,,'],
    ['a repeated header', 'name,lat\nname,lat\nElm,1'],
  ])('reads a file with %s', (_, text) => {
    const { rows } = parseCsvTable(text, columns);

    expect(rows).toEqual([{ line: expect.any(Number), values: { name: 'Elm', lat: '1' } }]);
  });

  test('keeps an empty first cell of a tab-separated row', () => {
    expect(parseCsvTable('name\tlat\n\t1', columns).rows[0].values).toEqual({ name: '', lat: '1' });
  });

  test('counts title rows and empty rows in the line number', () => {
    expect(parseCsvTable('Title\r\nname,lat\r\n\r\nElm,1', columns).rows[0].line).toBe(4);
  });

  test('marks a row with more cells than columns', () => {
    expect(parseCsvTable('name,lat\nElm,36,7', columns).rows[0].error).toMatch('3 cells for 2');
  });

  test.each([
    ['name,x\nElm,1', 'Missing: lat'],
    ['name,lat,latitude\nElm,1,2', '"lat" and "latitude" both mean lat'],
    ['name,lat\nElm,1\n"Oak,2\nAsh,3', 'Invalid CSV after line 2'],
  ])('refuses %j', (text, expectedMessage) => {
    expect(() => parseCsvTable(text, columns)).toThrow(expectedMessage);
  });

  test('refuses more rows than the limit', () => {
    const text = `name,lat\n${'Elm,1\n'.repeat(250_001)}`;

    expect(() => parseCsvTable(text, columns)).toThrow('exceeds the limit of 250000 rows');
  });

  test('quoted values survive every delimiter', () => {
    const value = fc.string({ unit: fc.constantFrom(...'aá,;\t|"\n ') }).map((text) => `x${text}x`);
    fc.assert(
      fc.property(fc.constantFrom(...',;\t|'), value, (delimiter, name) => {
        const text = `name${delimiter}lat\n"${name.replaceAll('"', '""')}"${delimiter}1`;
        expect(parseCsvTable(text, columns).rows[0].values).toEqual({ name, lat: '1' });
      }),
    );
  });
});
