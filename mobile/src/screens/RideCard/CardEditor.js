import { useNavigation } from '@react-navigation/native';
import CircleFadingPlus from 'lucide-react-native/icons/circle-fading-plus';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Screen } from '../../components/index.js';
import { PictureActions } from '../../components/pictures/PictureActions.js';
import { Stage } from '../../components/pictures/PictureView.js';
import { Swatches } from '../../components/pictures/Swatches.js';
import { PHOTO_LAYOUTS } from '../../components/rideCard/layouts/index.js';
import { useRider } from '../../data/hooks/useRider.js';
import { LayoutPager } from './LayoutPager.js';
import { LayoutStrip } from './LayoutStrip.js';
import { OptionsSheet } from './OptionsSheet.js';
import { PhotoPlacer } from './PhotoPlacer.js';
import { PhotoSheet } from './PhotoSheet.js';
import { useCard } from './useCard.js';
import { useCardPhoto } from './useCardPhoto.js';

export function CardEditor({ kit, ride, choices, choose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uploads } = useRider();
  // Never remembered: showing the ends of one ride must not show the next one's, which may start at home.
  const [hidesEnds, setHidesEnds] = useState(true);
  const [tool, setTool] = useState(null);
  const { photo, pick, place, remove } = useCardPhoto(kit);
  const { card, pictureOf } = useCard(kit, ride, choices, { hidesEnds, photo });
  const { layout } = choices;
  const picture = pictureOf(layout);
  const closeTool = () => setTool(null);
  const chooseLayout = useCallback((name) => choose({ layout: name }), [choose]);
  const choosePalette = useCallback((palette) => choose({ palette }), [choose]);

  function positionPhoto() {
    if (!PHOTO_LAYOUTS.includes(layout)) chooseLayout(PHOTO_LAYOUTS[0]);
    setTool('position');
  }

  if (tool === 'position')
    return (
      <PhotoPlacer
        {...{ kit, picture, photo }}
        isMonochrome={choices.isMonochrome}
        onMonochrome={(isMonochrome) => choose({ isMonochrome })}
        onPlace={place}
        onDone={closeTool}
      />
    );

  const picker = { kit, pictureOf, layout, onChange: chooseLayout };
  const sheet = { choices, choose, onClose: closeTool };
  const hiddenPart = card.route ? t('cards.endsHidden') : t('cards.allHidden');
  const previewLabel = t('cards.preview', {
    layout: t(`cards.layout.${layout}`),
    title: card.title,
    distance: `${card.distance.value} ${card.distance.unit}`,
  });
  const postStory = {
    icon: CircleFadingPlus,
    label: t('cards.postStory'),
    onPress: async (encode) =>
      navigation.navigate('NewStory', { photoId: await uploads.keepDrawing(encode()) }),
  };

  return (
    <Screen
      dark
      scroll={false}
      title={t('cards.title')}
      subtitle={hidesEnds ? hiddenPart : t('cards.endsShown')}
      actions={
        <IconButton icon={SlidersHorizontal} label={t('cards.options')} onPress={() => setTool('options')} />
      }
      footer={<PictureActions {...{ kit, picture }} name={`ride-${layout}`} extra={postStory} />}
    >
      <Stage picture={picture}>
        {(pictureWidth, pageWidth) => (
          <LayoutPager key={pageWidth} label={previewLabel} {...picker} {...{ pictureWidth, pageWidth }} />
        )}
      </Stage>
      <LayoutStrip {...picker} />
      <Row gap={8} style={styles.backgrounds}>
        <IconButton
          icon={ImagePlus}
          variant={photo ? 'solid' : 'secondary'}
          label={t('cards.addPhoto')}
          onPress={() => setTool('photo')}
        />
        <Swatches value={choices.palette} onChange={choosePalette} />
      </Row>
      {tool === 'options' && <OptionsSheet {...sheet} hidesEnds={hidesEnds} onHideEnds={setHidesEnds} />}
      {tool === 'photo' && (
        <PhotoSheet
          {...sheet}
          hasPhoto={Boolean(photo)}
          onPick={async (source) => (await pick(source)) && positionPhoto()}
          onPosition={positionPhoto}
          onRemove={remove}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ backgrounds: { justifyContent: 'center', paddingTop: 8 } });
