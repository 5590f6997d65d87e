import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RoadBackdrop } from '../components/account/RoadBackdrop.js';
import { CallPoliceButton } from '../components/CallPoliceButton.js';
import { Button, Row, Screen, Stack, Text } from '../components/index.js';
import { core } from '../core.js';
import { LANGUAGES } from '../i18n/index.js';
import { colors } from '../theme/index.js';
import { AddressStep } from './SignIn/AddressStep.js';
import { CodeStep } from './SignIn/CodeStep.js';

export function SignInScreen() {
  const { t, i18n } = useTranslation();
  const [address, setAddress] = useState(null);
  const [isCodeSent, setIsCodeSent] = useState(false);
  const otherLanguage = Object.keys(LANGUAGES).find((language) => language !== i18n.language);

  function awaitCode(sentTo) {
    setAddress(sentTo);
    setIsCodeSent(true);
  }

  return (
    <Screen dark backdrop={<RoadBackdrop />}>
      <Row gap={8} style={styles.brand}>
        <ShieldCheck color={colors.white} size={26} />
        <Text variant="strong" style={styles.name}>
          {t('appName')}
        </Text>
        <Button
          small
          variant="plain"
          label={LANGUAGES[otherLanguage]}
          onPress={() => core.chooseLanguage(otherLanguage)}
          style={styles.language}
        />
      </Row>
      <Stack gap={16} style={styles.step}>
        {isCodeSent ? (
          <CodeStep address={address} onBack={() => setIsCodeSent(false)} />
        ) : (
          <AddressStep address={address} onSent={awaitCode} />
        )}
      </Stack>
      <CallPoliceButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: 8 },
  name: { flex: 1 },
  language: { paddingHorizontal: 0 },
  step: { flexGrow: 1, justifyContent: 'center', paddingVertical: 16 },
});
