import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { normalizeContacts, normalizeWebsite } from '../../src/importers/courses/contacts.ts';
import { deriveLayout } from '../../src/importers/courses/layout.ts';
import { findUnplayableReason } from '../../src/importers/courses/playability.ts';

describe('playability', () => {
  test.each([
    ['', 'unnamed'],
    ['Minigolf am See', 'not golf'],
    ['Pirate Adventure Golf', 'not golf'],
    ['Meadow FootGolf Course', 'not golf'],
    ['Elm Park Disc Golf Course', 'not golf'],
    ['Bauern- und Fußballgolf Huber', 'not golf'],
    ['Elm Park DGC', 'not golf'],
    ['Мини-гольф Парк', 'not golf'],
    ['森のパークゴルフ場', 'not golf'],
    ['Elm Driving Range', 'practice facility'],
    ['Golfclub Ulme (Driving Range)', 'practice facility'],
    ['Elm Driving Range & Golf Academy', 'practice facility'],
    ['Campo de Prácticas Olmo', 'practice facility'],
    ['Elm Putting Green', 'practice facility'],
    ['Elm Golf (3 holes)', 'practice facility'],
    ['Hole 7', 'part of a course'],
    ['Elm Golf Club (closed 2019)', 'closed'],
    ['Golf del Olmo (cerrado)', 'closed'],
    ['Ehemaliger Golfplatz Ulme', 'closed'],
  ])('"%s" is skipped as %s', (name, expectedReason) => {
    expect(findUnplayableReason({ name })).toBe(expectedReason);
  });

  test.each([
    'Cerrado del Olmo Golf',
    'GolfRange Ulmenhof',
    'Elm Grange Golf Club',
    'Iron Range Country Club',
    'Chipping Elm Golf Club',
    'Crow Foot Golf Club',
    'Hill Top Golf Course',
    'Elm Golf Club & Driving Range',
    'Elm Pitch & Putt & Driving Range',
    'Elm (formerly Oak) Golf Club',
    'Elm Academy Golf Course',
    'Rimini Golf',
    'Elm 6 Hole Course',
  ])('"%s" is kept', (name) => {
    expect(findUnplayableReason({ name })).toBeUndefined();
  });

  test.each([
    ['Elm Golf Academy', 3, 'practice facility'],
    ['Elm Golf Academy', 40, undefined],
    ['Golfomat', 0.1, 'too small'],
    ['Elm Golf Club', 0.1, undefined],
  ])('"%s" on %d hectares gives %s', (name, areaHectares, expectedReason) => {
    expect(findUnplayableReason({ name, areaHectares })).toBe(expectedReason);
  });
});

describe('layout', () => {
  test.each([
    [{}, null, null],
    [{ par: 72 }, 18, 'eighteen'],
    [{ par: 62 }, 18, 'eighteen'],
    [{ par: 61 }, 18, 'executive'],
    [{ par: 54 }, 18, 'par3'],
    [{ par: 38 }, null, null],
    [{ par: 33 }, 9, 'nine'],
    [{ par: 32 }, 9, 'executive'],
    [{ par: 27 }, 9, 'par3'],
    [{ holes: 27 }, 27, 'eighteen'],
    [{ holes: 12 }, null, null],
    [{ holes: 9, par: 70 }, 9, 'nine'],
    [{ name: 'Elm Pitch& Putt' }, null, 'pitchPutt'],
    [{ name: "Elm Pitch n' Put", par: 54 }, 18, 'pitchPutt'],
    [{ name: 'Elm Par-3' }, null, 'par3'],
    [{ name: 'Ulme 9-Loch Platz' }, 9, 'nine'],
    [{ name: 'Elm 18 Hole Par 3' }, 18, 'par3'],
    [{ name: 'Elm Par 3 9 Hole' }, 9, 'par3'],
  ])('%j has %s holes and the type %s', (evidence, holes, type) => {
    expect(deriveLayout({ name: 'Elm Golf', ...evidence })).toMatchObject({ holes, type });
  });
});

describe('contacts', () => {
  test.each([
    ['952 000 111', ['+34 952 00 01 11']],
    ['+34 952000111; +34 600 111 222', ['+34 952 00 01 11', '+34 600 11 12 22']],
    ['952000111 / 600111222', ['+34 952 00 01 11', '+34 600 11 12 22']],
    ['952000111;+34 952 000 111', ['+34 952 00 01 11']],
    ['+1 480-555-0100, ext. 2', ['+1 480 555 0100 ext. 2']],
    ['3,4952E+10', []],
  ])('the phone "%s" gives %j', (phone, expectedNumbers) => {
    const { bookingMethods } = normalizeContacts({ phone }, 'ES');

    expect(bookingMethods.map((method) => method.value)).toEqual(expectedNumbers);
  });

  test.each([
    ['www.elm.example/golf', 'https://www.elm.example/golf'],
    ['HTTP://Elm.example ', 'http://elm.example/'],
    ['http://https://elm.example', 'https://elm.example/'],
    ['https://elm.example; https://oak.example', 'https://elm.example/'],
    ['javascript:alert(1)', undefined],
    ['java\nscript://elm.example/%0aalert(1)', undefined],
    ['info@elm.example', undefined],
    ['none', undefined],
  ])('the website %j gives %s', (text, expectedUrl) => {
    expect(normalizeWebsite(text)).toBe(expectedUrl);
  });

  test('a website is always http(s) or dropped', () => {
    const prefix = fc.constantFrom('', 'http://', 'data:', ' javascript:', '//', 'ftp://');
    fc.assert(
      fc.property(prefix, fc.oneof(fc.string(), fc.domain()), (start, rest) => {
        expect(normalizeWebsite(start + rest) ?? 'https://').toMatch(/^https?:\/\//);
      }),
    );
  });
});
