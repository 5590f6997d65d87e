import { HIDDEN_RADIUS_M } from '@cyclist-safety/shared/calc/hideEnds';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { ChipChoice, Sheet, SwitchRow } from '../../components/index.js';
import { useFormat } from '../../hooks/useFormat.js';

export function OptionsSheet({ choices, choose, hidesEnds, onHideEnds, onClose }) {
  const { t } = useTranslation();
  const radius = useFormat().distance(HIDDEN_RADIUS_M);
  const bind = (name) => ({ value: choices[name], onChange: (value) => choose({ [name]: value }) });
  const sizes = [
    { value: 'story', label: t('cards.size.story'), icon: RectangleVertical },
    { value: 'square', label: t('cards.size.square'), icon: Square },
  ];
  return (
    <Sheet title={t('cards.options')} onClose={onClose}>
      <ChipChoice label={t('cards.sizes')} options={sizes} {...bind('size')} />
      <SwitchRow title={t('cards.showSpeed')} {...bind('showsSpeed')} />
      <SwitchRow title={t('cards.showDate')} {...bind('showsDate')} />
      <SwitchRow
        title={t('cards.hideEnds')}
        hint={t('cards.hideEndsHint', { radius })}
        value={hidesEnds}
        onChange={onHideEnds}
      />
    </Sheet>
  );
}
