import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider, useSelector } from 'react-redux';
import { FeedbackHost } from './components/feedback/FeedbackHost.js';
import { core } from './core.js';
import { RiderContext } from './data/hooks/useRider.js';
import { setPageLanguage } from './device/pageLanguage.js';
import { i18n } from './i18n/index.js';
import { Navigation } from './navigation/Navigation.js';
import { OnboardingScreen } from './screens/OnboardingScreen.js';
import { SignInScreen } from './screens/SignInScreen.js';
import { StartingScreen } from './screens/StartingScreen.js';
import { UnreadableScreen } from './screens/UnreadableScreen.js';

const withFeedback = (screen) => (
  <>
    {screen}
    <FeedbackHost />
  </>
);

function CurrentStage() {
  const status = useSelector((state) => state.session.status);
  const isOnboarded = useSelector((state) => state.session.isOnboarded);
  const { language } = useTranslation().i18n;
  useEffect(() => setPageLanguage(language), [language]);

  if (status === 'signedOut') return withFeedback(<SignInScreen />);
  if (status === 'unreadable') return withFeedback(<UnreadableScreen />);
  if (status === 'starting') return <StartingScreen />;
  const { rider } = core.session;
  return (
    <RiderContext value={rider}>
      <QueryClientProvider client={rider.queries.client}>
        {isOnboarded ? <Navigation /> : withFeedback(<OnboardingScreen />)}
      </QueryClientProvider>
    </RiderContext>
  );
}

export const App = () => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StoreProvider store={core.store}>
        <I18nextProvider i18n={i18n}>
          <CurrentStage />
        </I18nextProvider>
      </StoreProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
