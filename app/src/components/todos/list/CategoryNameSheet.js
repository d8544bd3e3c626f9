import { useSelector } from 'react-redux';
import { categorySchema } from '../../../../../core/schemas/todo.js';
import { selectCategories } from '../../../store/roomSelectors.js';
import { takenNameErrors } from '../../shared/forms/takenName.js';
import { useSave } from '../../shared/useSave.js';
import FormSheet from '../../../ui/forms/FormSheet.js';
import FormTextField from '../../../ui/forms/FormTextField.js';

/** Renames `category`, or without one adds a category and gives its id to `onAdded`. */
export default function CategoryNameSheet({ category, onAdded, onClose }) {
  const save = useSave();
  const categories = useSelector(selectCategories);

  async function handleSubmit(body, { setErrors }) {
    const taken = takenNameErrors('category', categories, { ...body, id: category?.id });
    if (taken) return setErrors(taken);
    const type = category ? 'category.update' : 'category.create';
    const write = save(type, { id: category?.id, body }, setErrors);
    if (!write) return;
    onClose();
    onAdded?.(write.id);
  }

  return (
    <FormSheet
      title={category ? 'Rename category' : 'New category'}
      submitTitle={category ? 'Save' : 'Add category'}
      initialValues={{ name: category?.name ?? '' }}
      validationSchema={categorySchema}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <FormTextField name="name" label="Category name" autoFocus submits eager />
    </FormSheet>
  );
}
