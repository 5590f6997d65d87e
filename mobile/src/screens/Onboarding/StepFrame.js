import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RoadBackdrop } from '../../components/account/RoadBackdrop.js';
import { IconButton, ProgressBar, Row, Screen, Stack, Text } from '../../components/index.js';
import { useBackButton } from '../../hooks/useBackButton.js';

export function StepFrame({ name, position: { step, total, onBack }, buttons, children }) {
  const { t } = useTranslation();
  useBackButton(onBack);
  const footer = (
    <Row gap={8}>
      {onBack && <IconButton icon={ArrowLeft} size={56} label={t('common.back')} onPress={onBack} />}
      {buttons}
    </Row>
  );

  return (
    <Screen dark backdrop={<RoadBackdrop />} footer={footer}>
      <ProgressBar
        label={t('onboarding.step', { step, total })}
        share={step / total}
        style={styles.progress}
      />
      <Stack gap={8} style={styles.question}>
        <Text variant="title">{t(`onboarding.${name}.title`)}</Text>
        <Text color="muted">{t(`onboarding.${name}.intro`)}</Text>
      </Stack>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: 20 }, question: { paddingVertical: 12 } });
