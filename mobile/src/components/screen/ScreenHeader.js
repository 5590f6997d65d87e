import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../Button.js';
import { Row, Stack } from '../Stack.js';
import { Text } from '../Text.js';

export function ScreenHeader({ title, subtitle, actions, onBack, style }) {
  const { t } = useTranslation();
  return (
    <Row gap={8} style={[styles.header, style]}>
      {onBack && (
        <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack} style={styles.back} />
      )}
      <Stack gap={0} grow>
        <Text variant={onBack ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingVertical: 10 },
  back: { marginRight: 4 },
});
