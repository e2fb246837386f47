export { ChoiceField } from './ChoiceField';
export { ColorField } from './ColorField';
export { DateField, TimeField } from './DateField';
export { FieldFrame, FieldRow } from './FieldFrame';
export { Input } from './Input';
export { OptionSheet } from './OptionSheet';
export { CountryField, SelectField, TimeZoneField } from './SelectField';
export { SwitchField } from './SwitchField';
export { MoneyField, NumberField, TextField } from './TextField';
