import { scheduleLabel } from '../../../../core/routines/routineWords.js';
import { todoSchema } from '../../../../core/schemas/todo.js';
import ChipGroup from '../../ui/forms/ChipGroup.js';
import FormDateField from '../../ui/forms/FormDateField.js';
import FormSheet from '../../ui/forms/FormSheet.js';
import FormTextField from '../../ui/forms/FormTextField.js';
import { UsersIcon } from '../../ui/icons.js';
import SwitchRow from '../../ui/SwitchRow.js';
import { duePresets } from '../shared/forms/duePresets.js';
import SizeField from '../shared/forms/SizeField.js';

const ONCE = 'Just once';
const USUAL_SCHEDULES = [
  { weekdays: [1, 2, 3, 4, 5, 6, 7] },
  { timesPerWeek: 3 },
  { timesPerWeek: 1 },
];

const labelOf = (repeat) => (repeat ? scheduleLabel(repeat) : ONCE);
const asOptions = (names) => names.map((name) => ({ value: name, title: name }));

/** Edits an item of the list, or a new one of the person's own, which has no key yet. */
export default function SuggestionSheet({ item, categories, today, endDate, onSave, onClose }) {
  const { title, dueDate, category, size = null, everyone = false, repeat, offer, stored } = item;
  const initialValues = { title, dueDate, category, size, everyone, often: labelOf(repeat) };
  const schedules = new Map(
    [null, ...USUAL_SCHEDULES, offer?.repeat, repeat].map((each) => [labelOf(each), each ?? null]),
  );

  async function handleSubmit({ often, ...values }) {
    // Moving it to another category keeps the date that was shown.
    const isDateOwn = values.dueDate !== dueDate || values.category !== category;
    onSave({
      ...stored,
      ...values,
      title: todoSchema.fields.title.cast(values.title),
      repeat: schedules.get(often),
      size: values.size === size ? stored?.size : values.size,
      ...(stored && (isDateOwn ? { basis: null } : { dueDate: stored.dueDate })),
    });
    onClose();
  }

  return (
    <FormSheet
      title={item.key ? 'Edit suggestion' : 'Add my own'}
      submitTitle={item.key ? 'Save' : 'Add to the list'}
      initialValues={initialValues}
      validationSchema={todoSchema}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      {({ values, setFieldValue }) => (
        <>
          <FormTextField name="title" label="Title" autoFocus={!item.key} submits eager />
          <ChipGroup
            label="How often"
            options={asOptions([...schedules.keys()])}
            value={values.often}
            hint={values.often === ONCE ? undefined : 'A routine, which runs until the room ends.'}
            onChange={(often) => setFieldValue('often', often)}
          />
          {values.often === ONCE && (
            <>
              <FormDateField
                name="dueDate"
                label="Due date"
                today={today}
                presets={duePresets(today, endDate)}
                clearable
              />
              <SizeField value={values.size} onChange={(next) => setFieldValue('size', next)} />
              <SwitchRow
                icon={UsersIcon}
                title="Everyone does it"
                value={values.everyone}
                onChange={(next) => setFieldValue('everyone', next)}
                amongFields
              />
              {categories.length > 1 && (
                <ChipGroup
                  label="Category"
                  options={asOptions(categories)}
                  value={values.category}
                  onChange={(name) => setFieldValue('category', name)}
                />
              )}
            </>
          )}
        </>
      )}
    </FormSheet>
  );
}
