import { useSelector } from 'react-redux';
import { nameList } from '../../../../core/nudges/nudgeWords.js';
import { selectCheererIds } from '../../store/notifications/cheerSelectors.js';
import { selectName } from '../../store/roomSelectors.js';
import { PartyPopperIcon } from '../../ui/icons.js';
import IconText from '../../ui/IconText.js';

/** Who cheered the user for a to-do, or for a routine on a `date`. */
export default function CheeredBy({ targetId, date }) {
  const names = useSelector((state) =>
    nameList(
      selectCheererIds(state, targetId, date).map((id) => selectName(state, id)),
      Infinity,
    ),
  );
  return names ? (
    <IconText icon={PartyPopperIcon} tone="success">{`${names} cheered`}</IconText>
  ) : null;
}
