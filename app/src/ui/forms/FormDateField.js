import DateField from './DateField.js';
import { useChoiceField } from './useChoiceField.js';

export default function FormDateField({ name, ...fieldProps }) {
  return <DateField {...useChoiceField(name)} {...fieldProps} />;
}
