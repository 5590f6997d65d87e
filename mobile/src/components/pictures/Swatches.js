import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_PALETTES } from '../../theme/cardPalettes.js';
import { colors, radii } from '../../theme/index.js';
import { Row } from '../Stack.js';
import { Touchable } from '../Touchable.js';

export const Swatches = memo(function Swatches({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Row gap={0} role="radiogroup" aria-label={t('cards.palettes')}>
      {Object.entries(CARD_PALETTES).map(([name, { night, main, pop }]) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={name === value}
          label={t(`cards.palette.${name}`)}
          onPress={() => onChange(name)}
          style={[styles.round, styles.target, name === value && styles.chosen]}
        >
          <View style={[styles.round, styles.disc, { borderColor: main, backgroundColor: pop }]}>
            {name === value && <Check color={night} size={12} strokeWidth={4} />}
          </View>
        </Touchable>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  target: { minWidth: 44, minHeight: 44, borderWidth: 2, borderColor: 'transparent' },
  chosen: { borderColor: colors.white },
  disc: { width: 34, height: 34, borderWidth: 9 },
});
