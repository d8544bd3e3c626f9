import { useSelector } from 'react-redux';
import { folderSchema } from '../../../../core/schemas/link.js';
import { selectFolders } from '../../store/linkSelectors.js';
import NameSheet from '../shared/forms/NameSheet.js';

/** Renames `folder`, or without one makes a new one and gives its id to `onSaved`. */
export default function FolderSheet({ folder, ...sheetProps }) {
  const folders = useSelector((state) => selectFolders(state, sheetProps.roomId));
  return (
    <NameSheet
      noun="folder"
      schema={folderSchema}
      records={folders}
      record={folder}
      label="Folder name"
      addTitle="Create folder"
      {...sheetProps}
    />
  );
}
