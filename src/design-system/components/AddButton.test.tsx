import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { AddButton } from './AddButton';

jest.useFakeTimers();

async function renderAddButton() {
  const onPress = jest.fn();
  const onLongPress = jest.fn();
  await render(
    <AddButton label="Add" longPressLabel="Details" onPress={onPress} onLongPress={onLongPress} />,
    {
      wrapper: GestureHandlerRootView,
    },
  );
  return {
    onPress,
    onLongPress,
    button: screen.getByRole('button', { name: 'Add' }),
    user: userEvent.setup(),
  };
}

async function fireLongPress() {
  await act(() => fireGestureHandler(getByGestureTestId('Add')));
}

it('calls onPress for each of 20 consecutive presses', async () => {
  const { button, onPress, user } = await renderAddButton();

  for (let pressCount = 0; pressCount < 20; pressCount++) {
    await user.press(button);
  }

  expect(onPress).toHaveBeenCalledTimes(20);
});

it('calls onLongPress when the gesture activates', async () => {
  const { onLongPress } = await renderAddButton();

  await fireLongPress();

  expect(onLongPress).toHaveBeenCalledTimes(1);
});

it('ignores the release that ends a long press', async () => {
  const { button, onPress } = await renderAddButton();

  await fireEvent(button, 'pressIn');
  await fireLongPress();
  await fireEvent(button, 'pressOut');
  await fireEvent.press(button);

  expect(onPress).not.toHaveBeenCalled();
});

it('calls onPress for the press after a long press', async () => {
  const { button, onPress, user } = await renderAddButton();

  await fireLongPress();
  await user.press(button);

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('calls onLongPress for the accessibility action', async () => {
  const { button, onLongPress } = await renderAddButton();

  await fireEvent(button, 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });

  expect(onLongPress).toHaveBeenCalledTimes(1);
});
