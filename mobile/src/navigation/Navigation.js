import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { CrashGuard } from '../components/CrashGuard.js';
import { SosNavigator } from '../components/sos/SosNavigator.js';
import { OVERLAYS } from './overlays.js';
import { SCREENS } from './screens/index.js';
import { TABS, Tabs } from './Tabs.js';

const Stack = createNativeStackNavigator();

const pathsOf = (screens) =>
  Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));

const LINKING = {
  prefixes: ['cyclistsafety://'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(SCREENS) },
  },
};

/** The app of a rider who is signed in. */
export function Navigation() {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      linking={LINKING}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
        >
          <Stack.Screen name="Tabs" component={Tabs} />
          {Object.entries(SCREENS).map(([name, { getComponent, options }]) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />
          ))}
        </Stack.Navigator>
        {isReady && <SosNavigator />}
      </BottomSheetModalProvider>
      {isReady &&
        OVERLAYS.map((Overlay, index) => (
          <CrashGuard key={index} silent>
            <Overlay />
          </CrashGuard>
        ))}
    </NavigationContainer>
  );
}
