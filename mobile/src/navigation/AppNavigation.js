import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplash } from 'expo-splash-screen';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { SheetHost } from '../components/layout/Sheet';
import { useStage } from '../hooks/useStage';
import { familyScope, isInFamily, useSession } from '../stores/session';
import './coveredScreens.css';
import { MemberTabs } from './MemberTabs';
import { linkingAt, runtimes, screensAt, startAt } from './routes';
import { useRemovalToast } from './useRemovalToast';
import { Viewport } from './Viewport';

const Pages = createNativeStackNavigator();

/**
 * A screen that exists at every stage stays open when the stage changes, and gets the new start beneath it.
 * React Navigation 7 offers this only as `UNSTABLE_router`, so App.test.js fails if an upgrade changes it.
 */
const keepingStart = (router) => ({
  getStateForRouteNamesChange(state, options) {
    const next = router.getStateForRouteNamesChange(state, options);
    const [start] = router.getInitialState(options).routes;
    if (next.routes[0].name === start.name) return next;
    return { ...next, index: next.index + 1, routes: [start, ...next.routes] };
  },
});

function useNavigationTheme() {
  const { isDark, color } = useTheme();
  return useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: color.page } };
  }, [isDark, color]);
}

function Runtimes() {
  const scope = useSession((session) => isInFamily(session) && familyScope(session));
  return scope ? runtimes.map((Runtime, index) => <Runtime key={`${scope}${index}`} />) : null;
}

export function AppNavigation() {
  const { t } = useTranslation();
  const stage = useStage();
  const theme = useNavigationTheme();
  const linking = useMemo(() => linkingAt(stage), [stage]);
  useRemovalToast();

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={hideSplash}
    >
      <SheetHost>
        <Viewport>
          <Pages.Navigator UNSTABLE_router={keepingStart} screenOptions={{ headerShown: false }}>
            {stage === 'member' && <Pages.Screen name={startAt(stage)} component={MemberTabs} />}
            {screensAt(stage).map(({ name, component }) => (
              <Pages.Screen key={name} name={name} component={component} />
            ))}
          </Pages.Navigator>
        </Viewport>
      </SheetHost>
      <Runtimes />
    </NavigationContainer>
  );
}
