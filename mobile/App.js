import { preventAutoHideAsync } from 'expo-splash-screen';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import './src/i18n';
import { AccountData } from './src/navigation/AccountData';
import { AppFrame } from './src/navigation/AppFrame';
import { AppNavigation } from './src/navigation/AppNavigation';
import { CrashGuard } from './src/navigation/CrashGuard';
import { useAppFonts } from './src/theme/useAppFonts';
import { logFailure } from './src/utils/logFailure';

preventAutoHideAsync().catch(logFailure('hold the splash screen'));

export function App() {
  if (!useAppFonts()) return null;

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
