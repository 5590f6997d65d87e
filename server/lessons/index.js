import { readFileSync } from 'node:fs';
import { language as languages } from '@cyclist-safety/shared/schemas/common';
import { moduleInput } from '@cyclist-safety/shared/schemas/modules';
import { parse } from 'yaml';

const TOPICS = ['road_sharing', 'blind_spots', 'night_riding', 'group_riding', 'legal_rights', 'maintenance'];

function readLesson(topic, language) {
  const text = readFileSync(new URL(`${topic}.${language}.md`, import.meta.url), 'utf8');
  const [, frontMatter, body] = /^---$(.+?)^---$(.+)/ms.exec(text);
  return moduleInput.parse({ ...parse(frontMatter), body });
}

/** The lessons in this folder, one for each topic and language. */
export const readBundledLessons = () =>
  TOPICS.flatMap((topic, position) =>
    languages.options.map((language) => ({ topic, position, language, ...readLesson(topic, language) })),
  );
