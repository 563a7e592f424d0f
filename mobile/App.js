import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountData } from './src/api/AccountData';
import './src/i18n';
import { AppFrame } from './src/navigation/AppFrame';
import { AppNavigation } from './src/navigation/AppNavigation';
import { CrashGuard } from './src/navigation/CrashGuard';
import { fontFiles } from './src/theme/fontFiles';
import { logFailure } from './src/utils/logFailure';

preventAutoHideAsync().catch(logFailure('hold the splash screen'));

export function App() {
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <SafeAreaProvider>
      <AppFrame>
        <CrashGuard>
          <AccountData>
            <AppNavigation />
          </AccountData>
        </CrashGuard>
      </AppFrame>
    </SafeAreaProvider>
  );
}
