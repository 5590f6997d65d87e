import { mkdirSync } from 'node:fs';
import path from 'node:path';
import axe from 'axe-core';
import sharp from 'sharp';
import { ROOT } from '../../../scripts/lib/run.js';

const SMALL = { width: 360, height: 640 };
const LARGE = { width: 412, height: 915 };
const GAP = 16;
const SETTLE_MS = 500;

export function screenshotPath(name) {
  mkdirSync(path.join(ROOT, 'screenshots'), { recursive: true });
  return path.join(ROOT, 'screenshots', `${name}.png`);
}

// Stands in for a phone's large-text setting, with the limits that the app's own text has.
function enlargeText() {
  const texts = [...document.querySelectorAll('[dir], input, textarea, p, h1, h2, li')]
    .filter((node) => !node.closest('[role=tablist]') && node.textContent !== 'SOS')
    .map((node) => [
      node,
      node.style.cssText,
      parseFloat(getComputedStyle(node).fontSize),
      parseFloat(getComputedStyle(node).lineHeight),
    ]);
  for (const [node, , size, lineHeight] of texts) {
    const scale = size >= 24 ? 1.2 : 1.5;
    Object.assign(node.style, { fontSize: `${size * scale}px`, lineHeight: `${lineHeight * scale}px` });
  }
  window.restoreText = () => texts.forEach(([node, style]) => (node.style.cssText = style));
}

/** One picture of the screen on a small phone, a large one, and the small one with large text. */
async function saveSheet(page, name) {
  const usual = page.viewportSize();
  const pictures = [];
  let left = 0;
  for (const [size, isEnlarged] of [[SMALL], [LARGE], [SMALL, true]]) {
    await page.setViewportSize(size);
    if (isEnlarged) await page.evaluate(enlargeText);
    await page.waitForTimeout(SETTLE_MS);
    pictures.push({ input: await page.screenshot(), left, top: 0 });
    left += size.width + GAP;
  }
  await page.evaluate(() => window.restoreText());
  await page.setViewportSize(usual);
  await sharp({ create: { width: left - GAP, height: LARGE.height, channels: 3, background: '#808080' } })
    .composite(pictures)
    .toFile(screenshotPath(name));
}

/** Resolves to the screen's serious accessibility faults and untranslated text. */
export async function reviewScreen(page, name) {
  if (process.env.SCREENSHOTS) await saveSheet(page, name);
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const { violations, text } = await page.evaluate(async () => ({
    violations: (await window.axe.run({ resultTypes: ['violations'], iframes: false, preload: false }))
      .violations,
    text: document.body.innerText,
  }));
  return [
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes: [node] }) => `${name}: ${id} at ${node.html.slice(0, 200)}: ${node.failureSummary}`),
    ...(text.match(/^[a-z]\w+(\.\w+)+$|{{\w+|\bundefined\b|\bNaN\b/gm) ?? []).map(
      (found) => `${name}: shows "${found}"`,
    ),
  ];
}
