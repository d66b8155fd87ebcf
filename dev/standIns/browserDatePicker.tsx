import type { DatePicker } from '~/services/interaction/datePicker';

const INPUT_STYLE = {
  boxSizing: 'border-box',
  width: '100%',
  padding: '16px 8px',
  border: 0,
  borderRadius: 12,
  background: 'rgb(var(--color-surface))',
  color: 'rgb(var(--color-text))',
  colorScheme: 'light dark',
  font: '18px Inter_500Medium',
} as const;

export const browserDatePicker: DatePicker = {
  presentation: 'inline',
  Picker: ({ mode, value, onChange }) => (
    <input
      type={mode}
      aria-label="Picker value"
      min={mode === 'date' ? '2000-01-01' : undefined}
      max={mode === 'date' ? '2099-12-31' : undefined}
      required
      defaultValue={value}
      style={INPUT_STYLE}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  ),
};
