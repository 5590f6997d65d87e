import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/index.js';
import { Statements } from './Statements.js';

function AboutScreen({ subject }) {
  const { t } = useTranslation();
  return (
    <Screen title={t(`${subject}.title`)}>
      <Statements subject={`${subject}.statements`} />
    </Screen>
  );
}

export const PrivacyScreen = () => <AboutScreen subject="privacy" />;
export const CreditsScreen = () => <AboutScreen subject="credits" />;
