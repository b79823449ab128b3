import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '../support/actions';
import { getField, openCalculator, pasteInField } from '../support/calculators';
import { renderApp } from '../support/renderApp';

function getPickerProps() {
  return screen.UNSAFE_getByType(DateTimePicker).props;
}

beforeEach(async () => {
  await renderApp();
  await openCalculator('Rescisão');
  await pasteInField('Admissão', '15/03/2024');
  await pressButton('Calendário: Admissão');
});

it('opens the calendar at noon of the typed date', () => {
  expect(getPickerProps().value).toEqual(new Date(2024, 2, 15, 12));
});

it('writes the picked day into the field', async () => {
  await act(async () => getPickerProps().onValueChange({}, new Date(2023, 11, 31, 23, 30)));
  if (Platform.OS === 'ios') {
    await pressButton('Confirmar');
  }

  expect(getField('Admissão')).toHaveDisplayValue('31/12/2023');
});

if (Platform.OS === 'android') {
  it("labels the system dialog's buttons in the app's language", () => {
    expect(getPickerProps()).toMatchObject({
      positiveButton: { label: 'Confirmar' },
      negativeButton: { label: 'Cancelar' },
    });
  });

  it('unmounts a system dialog that failed to open, so that the next press opens it', async () => {
    await act(async () => getPickerProps().onError(new Error('E_NO_ACTIVITY')));

    expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
  });
}
