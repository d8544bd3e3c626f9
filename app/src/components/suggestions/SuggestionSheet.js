import { todoSchema } from '../../../../core/schemas/todo.js';
import ChipGroup from '../../ui/forms/ChipGroup.js';
import FormDateField from '../../ui/forms/FormDateField.js';
import FormSheet from '../../ui/forms/FormSheet.js';
import FormTextField from '../../ui/forms/FormTextField.js';
import { duePresets } from '../shared/duePresets.js';

/** Edits an item of the list, or a new one of the person's own, which has no key yet. */
export default function SuggestionSheet({ item, categories, today, endDate, onSave, onClose }) {
  const { title, dueDate, category } = item;

  async function handleSubmit(values) {
    const span = values.dueDate === dueDate ? item.span : null;
    onSave({ ...item, ...values, title: todoSchema.fields.title.cast(values.title), span });
    onClose();
  }

  return (
    <FormSheet
      title={item.key ? 'Edit suggestion' : 'Add my own'}
      submitTitle={item.key ? 'Save' : 'Add to the list'}
      initialValues={{ title, dueDate, category }}
      validationSchema={todoSchema}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      {({ values, setFieldValue }) => (
        <>
          <FormTextField name="title" label="Title" autoFocus={!item.key} submits eager />
          <FormDateField
            name="dueDate"
            label="Due date"
            today={today}
            presets={duePresets(today, endDate)}
            clearable
          />
          {categories.length > 1 && (
            <ChipGroup
              label="Category"
              options={categories.map((name) => ({ value: name, title: name }))}
              value={values.category}
              onChange={(name) => setFieldValue('category', name)}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
