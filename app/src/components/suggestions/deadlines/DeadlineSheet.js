import { longDate } from '../../../../../core/dates.js';
import { date, rule } from '../../../../../core/schemas/fields.js';
import { categorySchema } from '../../../../../core/schemas/todo.js';
import { isSameName } from '../../../store/suggestions/plan.js';
import FormDateField from '../../../ui/forms/FormDateField.js';
import FormSheet from '../../../ui/forms/FormSheet.js';
import FormTextField from '../../../ui/forms/FormTextField.js';

export default function DeadlineSheet({ deadline, takenNames, today, onSave, onClose }) {
  const { name, dueDate, dateChoices = {}, quote } = deadline;
  const schema = categorySchema.shape({
    name: rule(
      categorySchema.fields.name,
      'Another part of the plan has this name.',
      (typed) => !takenNames.some((other) => isSameName(other, typed)),
    ),
    dueDate: date().required('Choose a date.'),
  });
  const presets = Object.values(dateChoices).map((day) => ({
    title: longDate(day, today),
    date: day,
  }));

  async function handleSubmit(values) {
    onSave(schema.cast(values));
    onClose();
  }

  return (
    <FormSheet
      title="Correct the deadline"
      subtitle={`“${quote}”`}
      initialValues={{ name, dueDate }}
      validationSchema={schema}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormTextField name="name" label="Name" submits eager />
      <FormDateField
        name="dueDate"
        label="Date"
        today={today}
        presets={presets.length > 0 ? presets : undefined}
      />
    </FormSheet>
  );
}
