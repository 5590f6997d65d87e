import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, Text } from '../components/index.js';
import { useUser } from '../data/hooks/useUser.js';
import { addressOf, describeAddress, requestCode } from './SignIn/address.js';
import { CodeStep } from './SignIn/CodeStep.js';

/** Renews an expired sign-in for the same account, so that nothing on the phone is lost. */
export function SignInAgainScreen({ navigation }) {
  const { t } = useTranslation();
  const address = addressOf(useUser());
  const [isCodeSent, setIsCodeSent] = useState(false);

  return (
    <Screen dark sos title={t('signIn.againTitle')}>
      {isCodeSent ? (
        <CodeStep address={address} onSignedIn={navigation.goBack} />
      ) : (
        <>
          <Text variant="figure">{describeAddress(address)}</Text>
          <Text color="muted">{t('signIn.againIntro')}</Text>
          <Button
            label={t('signIn.sendCode')}
            onPress={() => requestCode(address).then(() => setIsCodeSent(true))}
          />
        </>
      )}
    </Screen>
  );
}
