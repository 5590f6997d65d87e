import { readFileSync } from 'node:fs';
import { language as languages } from '@cyclist-safety/shared/schemas/common';
import { parseLesson } from './parseLesson.js';

const TOPICS = ['road_sharing', 'blind_spots', 'night_riding', 'group_riding', 'legal_rights', 'maintenance'];

function readLesson(topic, language) {
  const fileName = `${topic}.${language}.md`;
  return parseLesson(readFileSync(new URL(fileName, import.meta.url), 'utf8'), fileName);
}

/** The lessons in this folder, one for each topic and language. */
export const readBundledLessons = () =>
  TOPICS.flatMap((topic, position) =>
    languages.options.map((language) => ({ topic, position, language, ...readLesson(topic, language) })),
  );
