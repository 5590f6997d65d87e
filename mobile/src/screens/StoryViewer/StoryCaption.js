import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../components/index.js';
import { colors, radii } from '../../theme/index.js';

const FOLDED_LINES = 3;

/** The caption over the foot of the photo. Pressing it unfolds the whole text. */
export function StoryCaption({ caption, isOpen, onToggle }) {
  const { t } = useTranslation();
  if (!caption) return null;
  return (
    <View style={styles.panel}>
      <ScrollView>
        <Touchable
          label={caption}
          accessibilityHint={t('stories.unfold')}
          aria-expanded={isOpen}
          onPress={onToggle}
          style={styles.words}
        >
          <Text center numberOfLines={isOpen ? undefined : FOLDED_LINES}>
            {caption}
          </Text>
        </Touchable>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    maxWidth: '100%',
    maxHeight: '60%',
    borderRadius: radii.card,
    backgroundColor: colors.glass,
    overflow: 'hidden',
  },
  words: { justifyContent: 'center', paddingHorizontal: 16, paddingVertical: 10 },
});
