import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PetForm } from './pet-form';
import { fakeApi } from '@/testing/fake-api';
import { renderScreen } from '@/testing/render-screen';

function pickDate(date: Date) {
  fireEvent.press(screen.getByRole('button', { name: 'Date of birth' }));
  if (Platform.OS === 'android') {
    act(
      () => void jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onValueChange?.({} as any, date),
    );
  } else {
    fireEvent(screen.UNSAFE_getByType('DateTimePicker' as any), 'valueChange', {}, date);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

test("a birth date from the phone's picker is saved as the day that it showed", async () => {
  const seen = fakeApi({ 'POST /pets': { id: 'bruno' } });
  const onSaved = jest.fn();
  renderScreen(<PetForm title="Add pet" onSaved={onSaved} />);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Bruno');
  pickDate(new Date(2022, 2, 14, 23, 50));
  expect(screen.getByText('14 Mar 2022')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Save pet' }));

  await waitFor(() => expect(onSaved).toHaveBeenCalled());
  expect(seen[0]?.body).toMatchObject({ name: 'Bruno', species: 'dog', dob: '2022-03-14', weightKg: null });
});
