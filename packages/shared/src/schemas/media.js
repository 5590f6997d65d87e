import { z } from 'zod';

/** What `POST /media` gave, for a record's `photoKey` or `mediaKey`. */
export const mediaKey = z.guid('Must be a key from POST /media').toLowerCase();
