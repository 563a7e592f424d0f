import Ionicons from '@expo/vector-icons/Ionicons';
import { MEMBER_COLORS } from '@family/rules/accounts/palette';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';
import '../i18n';
import { CrashGuard } from '../navigation/CrashGuard';
import { themes } from '../theme';
import { Button } from './controls/Button';
import { ColorPicker } from './members/ColorPicker';
import { askToConfirm, ConfirmHost } from './feedback/confirm';
import { QueryState } from './feedback/QueryState';
import { Txt } from './content/Txt';

// A glyph draws nothing until its font has loaded.
beforeAll(() => Ionicons.loadFont());

const wrapper = ({ children }) => <ThemeProvider theme={themes.dark}>{children}</ThemeProvider>;
const show = (element) => render(element, { wrapper });
const tap = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));

test('taken colours cannot be chosen, until every one is taken', () => {
  show(<ColorPicker value={MEMBER_COLORS[11]} taken={MEMBER_COLORS.slice(0, 11)} onChange={jest.fn()} />);
  expect(screen.getAllByRole('radio', { name: /taken/, disabled: true })).toHaveLength(11);
  screen.rerender(<ColorPicker value={MEMBER_COLORS[11]} taken={MEMBER_COLORS} onChange={jest.fn()} />);
  expect(screen.getAllByRole('radio', { disabled: false })).toHaveLength(12);
});

test('a busy button ignores a second press', () => {
  const onPress = jest.fn();
  show(<Button label="Save" busy onPress={onPress} />);
  // `fireEvent` would climb to the Button's own prop, so this presses what the phone presses.
  act(() => screen.getByRole('button').props.onClick({ nativeEvent: {} }));
  screen.rerender(<Button label="Save" onPress={onPress} />);
  act(() => screen.getByRole('button').props.onClick({ nativeEvent: {} }));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a question that another replaces is answered no', async () => {
  show(<ConfirmHost />);
  let answers;
  act(
    () => void (answers = [askToConfirm({ title: 'First?' }), askToConfirm({ title: 'Second?', confirmLabel: 'Yes' })]),
  );
  tap('Yes');
  expect(await Promise.all(answers)).toEqual([false, true]);
  expect(screen.queryByText('Second?')).toBeNull();
});

test('a failed query offers a retry, unless there is saved data to show', () => {
  const query = { error: new Error('Cannot reach the server'), refetch: jest.fn() };
  show(<QueryState query={query} />);
  expect(screen.getByText('Cannot reach the server')).toBeOnTheScreen();
  tap('Try again');
  expect(query.refetch).toHaveBeenCalled();
  screen.rerender(<QueryState query={{ ...query, data: 'Saved' }}>{(data) => <Txt>{data}</Txt>}</QueryState>);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a screen that throws leaves a way back in', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isBroken = true;
  function Fragile() {
    if (isBroken) throw new Error('Broken');
    return <Txt>Working</Txt>;
  }
  show(
    <CrashGuard>
      <Fragile />
    </CrashGuard>,
  );
  isBroken = false;
  tap('Try again');
  expect(screen.getByText('Working')).toBeOnTheScreen();
  logged.mockRestore();
});
