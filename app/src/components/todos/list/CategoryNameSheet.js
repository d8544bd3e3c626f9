import { useSelector } from 'react-redux';
import { categorySchema } from '../../../../../core/schemas/todo.js';
import { selectCategories } from '../../../store/roomSelectors.js';
import NameSheet from '../../shared/forms/NameSheet.js';

/** Renames `category`, or without one adds a category and gives its id to `onAdded`. */
export default function CategoryNameSheet({ category, onAdded, onClose }) {
  const categories = useSelector(selectCategories);
  return (
    <NameSheet
      noun="category"
      schema={categorySchema}
      records={categories}
      record={category}
      label="Category name"
      addTitle="Add category"
      onSaved={onAdded}
      onClose={onClose}
    />
  );
}
