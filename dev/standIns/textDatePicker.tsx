import { TextInput } from 'react-native';

import type { DatePicker } from '~/services/interaction/datePicker';

/** Takes the value as typed text, for screen tests. */
export const textDatePicker: DatePicker = {
  presentation: 'inline',
  Picker: ({ value, onChange }) => (
    <TextInput aria-label="Picker value" value={value} onChangeText={onChange} />
  ),
};
