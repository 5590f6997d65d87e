import { moduleInput } from '@cyclist-safety/shared/schemas/modules';
import { parse } from 'yaml';
import { z } from 'zod';
import { OperatorError } from '../lib/errors.js';

/** A Markdown file that opens with its title, audience and quiz as YAML. */
export function parseLesson(text, fileName) {
  try {
    const [, frontMatter, body] = /^--- *$(.+?)^--- *$(.+)/ms.exec(text.trimStart()) ?? [];
    if (!body) throw new Error('it must open with its title, audience and quiz between two lines of ---');
    return moduleInput.parse({ ...parse(frontMatter), body });
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    throw new OperatorError(`The lesson ${fileName} cannot be read: ${cause}`);
  }
}
