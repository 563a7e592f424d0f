import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, useColorScheme, useWindowDimensions } from 'react-native';
import { styled, ThemeProvider } from 'styled-components/native';
import { ConfirmHost } from '../components/feedback/confirm';
import { ToastHost } from '../components/feedback/toast';
import { GestureRoot } from '../components/gestures';
import { useAppearance } from '../stores/appearance';
import { CLIPPED, COLUMN_WIDTH, themes } from '../theme';
import { logFailure } from '../utils/logFailure';
import { WindowBackdrop } from './WindowBackdrop';

const CentredColumn = styled.View`
  flex: 1;
  align-self: center;
  width: 100%;
  max-width: ${COLUMN_WIDTH}px;
  background-color: ${({ theme }) => theme.color.page};
  border-color: ${({ theme }) => theme.color.hairline};
  border-left-width: ${({ $isFramed }) => ($isFramed ? 1 : 0)}px;
  border-right-width: ${({ $isFramed }) => ($isFramed ? 1 : 0)}px;
`;

function useChosenTheme() {
  const { appearance } = useAppearance();
  const system = useColorScheme();
  const theme = themes[appearance === 'system' ? system : appearance] ?? themes.dark;

  useEffect(() => {
    // Native pickers and menus follow this. Browsers have no such call.
    Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);
  useEffect(() => {
    setBackgroundColorAsync(theme.color.page).catch(logFailure('colour the window'));
  }, [theme]);

  return theme;
}

/** The theme, the column that the app stands in, and what floats over every screen. */
export function AppFrame({ children }) {
  const theme = useChosenTheme();
  const isWide = useWindowDimensions().width > COLUMN_WIDTH;
  return (
    <ThemeProvider theme={theme}>
      <GestureRoot style={{ flex: 1, backgroundColor: theme.color.page }}>
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        {isWide && <WindowBackdrop />}
        <CentredColumn $isFramed={isWide} style={CLIPPED}>
          {children}
          <ToastHost />
        </CentredColumn>
        <ConfirmHost />
      </GestureRoot>
    </ThemeProvider>
  );
}
