import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const PAGES_DIR = fileURLToPath(new URL('src/pages', import.meta.url));

export default defineConfig({
  root: PAGES_DIR,
  build: {
    outDir: '../../dist',
    emptyOutDir: true,
    // A parent's phone may be many years old.
    target: ['chrome80', 'safari14'],
    rolldownOptions: {
      input: Object.fromEntries(
        readdirSync(PAGES_DIR).map((name) => [name, `${PAGES_DIR}/${name}/index.html`]),
      ),
    },
  },
});
