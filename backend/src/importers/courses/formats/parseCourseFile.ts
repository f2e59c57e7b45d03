import { ImportError } from '../../importError.ts';
import type { CourseFile } from '../types.ts';
import { parseCourseJson } from './json.ts';
import { isOpenGolfApiCsv, parseOpenGolfApiCsv } from './openGolfApi.ts';
import { parseOperatorCsv } from './operatorCsv.ts';

/** Recognises the format from the content, since a URL has no file extension. */
export function parseCourseFile(text: string): CourseFile {
  if (/^\s*(\{|\[\s*[{\]])/.test(text)) return parseCourseJson(text);
  if (/^\s*</.test(text)) {
    throw new ImportError('The file is XML or HTML. An Overpass query must start with [out:json].');
  }
  return isOpenGolfApiCsv(text) ? parseOpenGolfApiCsv(text) : parseOperatorCsv(text);
}
