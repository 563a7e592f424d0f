import { fireEvent, render, screen } from '@testing-library/react-native';
import { Tappable } from './Tappable';

const tapAt = (name, pageX, timestamp) =>
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { pageX, pageY: 100, timestamp } });

test('a double tap counts once, whatever lies under the finger by then, unless the control is repeatable', () => {
  const pressed = [];
  const control = (name, props) => <Tappable aria-label={name} onPress={() => pressed.push(name)} {...props} />;
  render(
    <>
      {control('first')}
      {control('next')}
      {control('zoom', { repeatable: true })}
    </>,
  );
  tapAt('first', 50, 1000);
  tapAt('first', 52, 1100);
  tapAt('next', 55, 1200);
  expect(pressed.splice(0)).toEqual(['first']);

  tapAt('next', 55, 1500);
  tapAt('first', 200, 1600);
  tapAt('zoom', 300, 1700);
  tapAt('zoom', 300, 1800);
  expect(pressed).toEqual(['next', 'first', 'zoom', 'zoom']);
});
