const WIDTH_EM = 2.6;
const HEIGHT_EM = 1.2;

/** An image, because a browser takes all text inside a button for the label that voice control must match. */
export function Lettering({ text, size, color }) {
  const characters = [...text].map((character) => `&#${character.codePointAt(0)};`).join('');
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg"><text x="50%" y="50%" dy=".35em" text-anchor="middle"
    fill="${color}" style="font: 800 ${size}px Roboto, system-ui, sans-serif">${characters}</text></svg>`;
  return (
    <img
      alt=""
      src={`data:image/svg+xml,${encodeURIComponent(drawing)}`}
      width={size * WIDTH_EM}
      height={size * HEIGHT_EM}
    />
  );
}
