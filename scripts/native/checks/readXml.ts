import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';

import {XMLValidator} from 'fast-xml-parser';

/** Returns the text of a file, or throws when it is not well-formed XML. */
export function readXml(filePath: string): string {
  const text = readFileSync(filePath, 'utf8');
  const result = XMLValidator.validate(text);
  assert(
    result === true,
    `${filePath} is malformed: ${JSON.stringify(result)}`,
  );
  return text;
}
