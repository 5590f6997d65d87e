const SLACK_PX = 0.5;

const cornersOf = ({ x, y, right, bottom }) => [
  [x + SLACK_PX, y + SLACK_PX],
  [right - SLACK_PX, y + SLACK_PX],
  [right - SLACK_PX, bottom - SLACK_PX],
  [x + SLACK_PX, bottom - SLACK_PX],
];

function throughGroup({ turn = [0, 0, 0], move = [0, 0], scale = 1 }, point) {
  const [x, y] = point.map((value, axis) => value * scale + move[axis] - turn[axis + 1]);
  const [cos, sin] = [Math.cos, Math.sin].map((ratio) => ratio((turn[0] * Math.PI) / 180));
  return [turn[1] + x * cos - y * sin, turn[2] + x * sin + y * cos];
}

/** A picture's text marks, each with its `words`, its `corners` on the page and `toPage(point)`. */
export function textsOf(mark, toPage = (point) => point) {
  if (mark.kind === 'group')
    return mark.marks.flatMap((inner) => textsOf(inner, (point) => toPage(throughGroup(mark, point))));
  if (mark.kind !== 'text') return [];
  return [
    {
      ...mark,
      toPage,
      words: mark.runs.map(({ text }) => text).join(' '),
      corners: cornersOf(mark.ink).map(toPage),
    },
  ];
}

export const wordsOf = (picture) =>
  textsOf(picture)
    .map(({ words }) => words)
    .join('\n');

const holds = (area, corners) =>
  corners.every(([x, y]) => x >= area.x && x <= area.right && y >= area.y && y <= area.bottom);

const hasSeparatingSide = (own, other) =>
  own.some(([x, y], index) => {
    const [nextX, nextY] = own[(index + 1) % 4];
    return other.every(([otherX, otherY]) => (nextX - x) * (otherY - y) - (nextY - y) * (otherX - x) <= 0);
  });

/** What is wrong with a picture's text, in words. */
export function textFaults(picture, smallestSize = 18) {
  const page = { x: 0, y: 0, right: picture.width, bottom: picture.height };
  return textsOf(picture).flatMap(({ words, area, ink, corners, size }, index, texts) =>
    [
      !holds(area, cornersOf(ink)) && 'leaves its box',
      !holds(page, corners) && 'leaves the page',
      !(size >= smallestSize) && `is only ${size} high`,
      ...texts
        .slice(0, index)
        .filter(
          (other) => !hasSeparatingSide(corners, other.corners) && !hasSeparatingSide(other.corners, corners),
        )
        .map((other) => `overlaps "${other.words}"`),
    ]
      .filter(Boolean)
      .map((fault) => `"${words}" ${fault}`),
  );
}

/** Draws a picture `width` wide, and gives `pixelAt([x, y])` in the picture's own coordinates. */
export function pixelsOf(kit, picture, width = picture.width) {
  const scale = width / picture.width;
  const surface = kit.Skia.Surface.Make(width, Math.ceil(picture.height * scale));
  kit.draw(surface.getCanvas(), picture, width);
  const image = surface.makeImageSnapshot();
  const bytes = image.readPixels();
  [image, surface].forEach((object) => object.dispose());
  const startOf = ([x, y]) => 4 * (Math.floor(y * scale) * width + Math.floor(x * scale));
  return (point) => bytes.subarray(startOf(point), startOf(point) + 4);
}

const linear = (byte) => (byte <= 10 ? byte / 255 / 12.92 : ((byte / 255 + 0.055) / 1.055) ** 2.4);
const luminance = ([red, green, blue]) =>
  0.2126 * linear(red) + 0.7152 * linear(green) + 0.0722 * linear(blue) + 0.05;
const bytesOf = (color) => Buffer.from(color.slice(1), 'hex');
const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));
const withoutText = (mark) =>
  mark.kind === 'group'
    ? { ...mark, marks: mark.marks.filter(({ kind }) => kind !== 'text').map(withoutText) }
    : mark;

/** The words whose contrast with what is really drawn under them, or with their own edge, is below 4.5. */
export function faintWords(kit, picture) {
  const groundAt = pixelsOf(kit, withoutText(picture), 216);
  return textsOf(picture)
    .filter(({ runs, edges, corners, ink, toPage }) => {
      const grounds = edges
        ? [bytesOf(edges.at(-1).color)]
        : [...corners, toPage([ink.cx, ink.cy])].map(groundAt);
      return grounds.some(
        (ground) => ground[3] < 255 || runs.some(({ color }) => contrast(bytesOf(color), ground) < 4.5),
      );
    })
    .map(({ words }) => words);
}
