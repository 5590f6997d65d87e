import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Contrast from 'lucide-react-native/icons/contrast';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { dragged, zoomed } from '../../components/drawing/photoCrop.js';
import { Button, IconButton, Row, Screen, Text } from '../../components/index.js';
import { PictureView, Stage } from '../../components/pictures/PictureView.js';
import { useBackButton } from '../../hooks/useBackButton.js';

const NUDGE_PX = 90;
const ZOOM_STEP = 1.2;

/** Moves and zooms the photo under the card, by touch or with buttons. */
export function PhotoPlacer({ kit, picture, photo, isMonochrome, onMonochrome, onPlace, onDone }) {
  const { t } = useTranslation();
  useBackButton(onDone);
  // Several steps of a gesture can arrive between two renders.
  const placing = useRef(photo.placing);
  const frame = { w: picture.width, h: picture.height };
  const drag = (dx, dy) => onPlace((placing.current = dragged(photo, placing.current, frame, { dx, dy })));
  const zoom = (factor) => onPlace((placing.current = zoomed(placing.current, factor)));

  const gestureAt = (scale) =>
    Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .onChange(({ changeX, changeY }) => drag(changeX * scale, changeY * scale)),
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) => zoom(scaleChange)),
    );
  const nudges = [
    ['left', ArrowLeft, () => drag(-NUDGE_PX, 0)],
    ['right', ArrowRight, () => drag(NUDGE_PX, 0)],
    ['up', ArrowUp, () => drag(0, -NUDGE_PX)],
    ['down', ArrowDown, () => drag(0, NUDGE_PX)],
    ['out', ZoomOut, () => zoom(1 / ZOOM_STEP)],
    ['in', ZoomIn, () => zoom(ZOOM_STEP)],
  ];
  const footer = (
    <>
      <Text variant="small" color="muted" center>
        {t('cards.positionHint')}
      </Text>
      <Row gap={6} wrap style={styles.nudges}>
        {nudges.map(([name, icon, onPress]) => (
          <IconButton key={name} icon={icon} label={t(`cards.nudge.${name}`)} onPress={onPress} />
        ))}
      </Row>
      <Button label={t('common.done')} onPress={onDone} />
    </>
  );

  const monochrome = (
    <IconButton
      role="switch"
      aria-checked={isMonochrome}
      icon={Contrast}
      variant={isMonochrome ? 'solid' : 'secondary'}
      label={t('cards.monochrome')}
      onPress={() => onMonochrome(!isMonochrome)}
    />
  );

  return (
    <Screen
      dark
      scroll={false}
      title={t('cards.position')}
      actions={monochrome}
      onBack={onDone}
      footer={footer}
    >
      <Stage picture={picture}>
        {(width) => (
          <GestureDetector gesture={gestureAt(picture.width / width)}>
            <View collapsable={false}>
              <PictureView kit={kit} picture={picture} width={width} label={t('photo.chosen')} />
            </View>
          </GestureDetector>
        )}
      </Stage>
    </Screen>
  );
}

const styles = StyleSheet.create({ nudges: { justifyContent: 'center', marginBottom: 4 } });
