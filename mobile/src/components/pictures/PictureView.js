import { memo, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkiaDrawing } from '../../device/skia.js';
import { tones } from '../../theme/index.js';
import { box } from '../drawing/boxes.js';
import { fill, rectangle, repeat } from '../drawing/shapes.js';

const CHECK = 120;
const MARGIN = 16;

// The usual sign for the parts of a picture that are see-through.
function chequers({ width, height }) {
  const across = width / CHECK;
  const square = (index) =>
    `M${(index % across) * CHECK} ${Math.floor(index / across) * CHECK}h${CHECK}v${CHECK}h${-CHECK}Z`;
  return fill(
    repeat(Math.ceil((across * height) / CHECK / 2), (index) => square(2 * index)).join(''),
    tones.dark.border,
  );
}

const onChequers = (picture) => ({
  ...picture,
  marks: [
    fill(rectangle(box(0, 0, picture.width, picture.height)), tones.dark.tile),
    chequers(picture),
    ...picture.marks,
  ],
});

export const PictureView = memo(function PictureView({ kit, picture, width, label }) {
  const draw = useCallback(
    (canvas, pixelWidth) => kit.draw(canvas, picture.isOpaque ? picture : onChequers(picture), pixelWidth),
    [kit, picture],
  );
  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.frame, { borderRadius: Math.min(14, width / 8) }]}
    >
      <SkiaDrawing draw={draw} width={width} height={Math.floor((width * picture.height) / picture.width)} />
    </View>
  );
});

/** Takes the room that is left, and calls `children(pictureWidth, ownWidth)` for a picture of that shape. */
export function Stage({ picture, children }) {
  const [room, setRoom] = useState(null);
  const width =
    room &&
    Math.floor(Math.min(room.width - 2 * MARGIN, ((room.height - MARGIN) * picture.width) / picture.height));
  return (
    <View style={styles.stage} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      {width > 0 && children(width, room.width)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: tones.dark.border,
    backgroundColor: tones.dark.tile,
  },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
