import { afterEach, expect, test, vi } from 'vitest';
import { location } from './location.web.js';

const CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const failure = (name) => ({ ...CODES, code: CODES[name] });

/** A browser whose question is answered by `answer(status, fail)`, and only after any timeout has run out. */
function stubBrowser(answer) {
  const status = { state: 'prompt' };
  function getCurrentPosition(_succeed, fail, { timeout }) {
    if (timeout !== undefined) fail(failure('TIMEOUT'));
    setTimeout(() => answer(status, fail));
  }
  vi.stubGlobal('navigator', {
    permissions: { query: async () => status },
    geolocation: { getCurrentPosition },
  });
}

afterEach(() => vi.unstubAllGlobals());

test('a question that is dismissed after a while is no permission', async () => {
  stubBrowser((_, fail) => fail(failure('PERMISSION_DENIED')));
  expect(await location.requestPermission()).toBe('denied');
});

test('a permission counts at once, before there is a fix', async () => {
  stubBrowser((status) => Object.assign(status, { state: 'granted' }).onchange());
  expect(await location.requestPermission()).toBe('precise');
});
