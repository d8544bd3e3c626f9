import { comparable } from '../../../../../core/text.js';
import FormSheet from '../../../ui/forms/FormSheet.js';
import FormTextField from '../../../ui/forms/FormTextField.js';
import { useSave } from '../useSave.js';

/**
 * Renames `record`, or without one adds one to `records` and gives its id to `onSaved`.
 * `noun` also names the writes.
 */
export default function NameSheet({
  noun,
  schema,
  records,
  record,
  roomId,
  label,
  addTitle,
  onSaved,
  onClose,
}) {
  const save = useSave();

  // Only the form refuses a name that is taken. The server takes it, so nothing made offline is lost.
  function twinOf(name) {
    if (name === record?.name) return undefined;
    return records.find(
      (each) => each.id !== record?.id && comparable(each.name) === comparable(name),
    );
  }

  async function handleSubmit(body, { setErrors }) {
    const twin = twinOf(body.name);
    if (twin) return setErrors({ name: `There is a ${noun} “${twin.name}” already.` });
    const type = `${noun}.${record ? 'update' : 'create'}`;
    const write = save(type, { roomId, id: record?.id, body }, setErrors);
    if (!write) return;
    onClose();
    onSaved?.(write.id);
  }

  return (
    <FormSheet
      title={`${record ? 'Rename' : 'New'} ${noun}`}
      submitTitle={record ? 'Save' : addTitle}
      initialValues={{ name: record?.name ?? '' }}
      validationSchema={schema}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormTextField name="name" label={label} autoFocus submits eager />
    </FormSheet>
  );
}
