import { box } from './boxes.js';
import { createFonts } from './fonts.js';
import { paintMarks } from './painter.js';
import { group } from './shapes.js';
import { setFigure, setWords } from './typeset.js';

/** `safe` is the part that stays clear of the edges and of the controls that apps lay over a story. */
export const SIZES = {
  story: { area: box(0, 0, 1080, 1920), safe: box(80, 190, 920, 1540) },
  square: { area: box(0, 0, 1080, 1080), safe: box(64, 60, 952, 960) },
};

/** Makes, draws and exports pictures. It is the same on a phone, in a browser and in Node. */
export function createKit({ Skia, fontFiles, drawPhoto }) {
  const fonts = createFonts(Skia, fontFiles);

  /** Draws a picture `width` wide. */
  const draw = (canvas, picture, width = picture.width) =>
    paintMarks({ Skia, fonts, drawPhoto }, canvas, { ...picture, scale: width / picture.width });

  return {
    draw,
    drawable: fonts.drawable,

    /** Runs `layout(content, page)`, which returns marks in any nesting. Falsy ones are left out. */
    compose(layout, content, { size, palette, photo }) {
      const { area, safe } = SIZES[size];
      const page = {
        ...{ area, safe, palette },
        pick: (story, square) => (size === 'story' ? story : square),
        words: (...parts) => setWords(fonts, ...parts),
        figure: (...parts) => setFigure(fonts, ...parts),
        photo: photo && { kind: 'photo', photo, area },
      };
      return {
        width: area.w,
        height: area.h,
        isOpaque: !layout.isTransparent,
        ...group({}, layout(content, page)),
      };
    },

    /** A picture's PNG in base64. It is drawn afresh in memory, so it never depends on what a view shows yet. */
    encode(picture) {
      const surface = Skia.Surface.Make(picture.width, picture.height);
      let image;
      try {
        draw(surface.getCanvas(), picture);
        image = surface.makeImageSnapshot();
        return image.encodeToBase64();
      } finally {
        image?.dispose();
        surface.dispose();
      }
    },

    /** Resolves to `{image, width, height}`, or to null if the file is no picture. Dispose of `image` after use. */
    async openPhoto(uri) {
      const data = await Skia.Data.fromURI(uri);
      const image = Skia.Image.MakeImageFromEncoded(data);
      data.dispose();
      return image && { image, width: image.width(), height: image.height() };
    },
  };
}
