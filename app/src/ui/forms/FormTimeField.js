import TimeField from './TimeField.js';
import { useChoiceField } from './useChoiceField.js';

export default function FormTimeField({ name, ...fieldProps }) {
  return <TimeField {...useChoiceField(name)} {...fieldProps} />;
}
