import { act, fireEvent, screen } from '@testing-library/react-native';

import { STORAGE_KEYS } from '../src/storage/keys';
import { readStoredData } from './fakes/storedDiary';
import { advanceTime } from './renderApp';

/** Presses the control named `name` and settles the storage calls and navigation that follow. */
export async function pressControl(name, role = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Presses the button named `name` twice, with no render between the presses. */
export async function pressTwice(name) {
  const button = screen.getByRole('button', { name });
  await act(async () => {
    await fireEvent.press(button);
    await fireEvent.press(button);
  });
  await advanceTime();
}

/** Replaces the text of the input labelled `label`. */
export async function fillField(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

export function readStoredCategories(storage) {
  return readStoredData(storage, STORAGE_KEYS.categories);
}

export function readStoredCategory(storage, categoryId) {
  return readStoredCategories(storage).find(({ id }) => id === categoryId);
}
