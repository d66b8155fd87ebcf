export { DateRangeField } from './DateRangeField';
export { EditedRecord, MissingRecord } from './EditedRecord';
export { Field } from './Field';
export { FormScreen } from './FormScreen';
export { KeyboardLayout } from './KeyboardLayout';
export { NumberField } from './NumberField';
export { DateField, TimeField } from './PickerField';
export { TextField } from './TextField';
