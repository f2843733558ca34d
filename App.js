import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { ErrorBoundary } from './src/components/common/ErrorBoundary.js';
import { ModalProvider } from './src/design/Modal.js';
import { SnackbarProvider } from './src/design/Snackbar.js';
import { ReducedMotionProvider } from './src/design/useReducedMotion.js';
import { ThemeNameContext } from './src/design/useTheme.js';
import { WindowLayoutProvider } from './src/design/useWindowLayout.js';
import { ServicesContext, useServices } from './src/hooks/useServices.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { selectThemeName } from './src/store/settings/selectors.js';

const FONTS = { Nunito_400Regular, Nunito_700Bold, Nunito_800ExtraBold, ...Ionicons.font };

function ThemedApp() {
  const { crashLog } = useServices();
  const themeName = useSelector(selectThemeName);
  const areSettingsLoaded = useSelector((state) => state.settingsStorage.isLoaded);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // After a font error the system font is used.
  if (!areSettingsLoaded || !(areFontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeNameContext value={themeName}>
          <ErrorBoundary onError={crashLog.recordError}>
            <ReducedMotionProvider>
              <SnackbarProvider>
                <ModalProvider>
                  <WindowLayoutProvider>
                    <RootNavigator />
                  </WindowLayoutProvider>
                </ModalProvider>
              </SnackbarProvider>
            </ReducedMotionProvider>
          </ErrorBoundary>
        </ThemeNameContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({ services, store }) {
  return (
    <Provider store={store}>
      <ServicesContext value={services}>
        <I18nextProvider i18n={services.i18n}>
          <ThemedApp />
        </I18nextProvider>
      </ServicesContext>
    </Provider>
  );
}
