import Contrast from 'lucide-react-native/icons/contrast';
import Move from 'lucide-react-native/icons/move';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ListRow, Sheet, SwitchRow, Text } from '../../components/index.js';
import { PHOTO_SOURCES } from '../../components/media/PhotoField.js';

export function PhotoSheet({ hasPhoto, choices, choose, onPick, onPosition, onRemove, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('cards.addPhoto')} onClose={onClose}>
      <Text color="muted">{t('cards.photoHint')}</Text>
      {PHOTO_SOURCES.map(([source, icon]) => (
        <ListRow key={source} icon={icon} title={t(`photo.${source}`)} onPress={() => onPick(source)} />
      ))}
      {hasPhoto && (
        <>
          <ListRow icon={Move} title={t('cards.position')} onPress={onPosition} />
          <SwitchRow
            icon={Contrast}
            title={t('cards.monochrome')}
            value={choices.isMonochrome}
            onChange={(isMonochrome) => choose({ isMonochrome })}
          />
          <ListRow icon={X} kind="danger" title={t('photo.remove')} trailing={false} onPress={onRemove} />
        </>
      )}
    </Sheet>
  );
}
