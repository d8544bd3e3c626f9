import { useState } from 'react';
import { useSelector } from 'react-redux';
import { EVERYONE } from '../../../../core/schemas/todo.js';
import { selectUserId } from '../../store/sessionSlice.js';
import SelectField from '../../ui/forms/SelectField.js';
import { CircleDashedIcon, ScaleIcon, UserIcon, UsersIcon } from '../../ui/icons.js';
import OptionSheet from '../../ui/overlays/OptionSheet.js';

export const SPLIT = 'split';

const LABEL = 'Who does them';

/** Who gets the kept to-dos: null, SPLIT, EVERYONE or my id, or that of one of `members`. */
export default function ShareField({ members = [], value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const myId = useSelector(selectUserId);
  const teammates = members.filter(({ id }) => id !== myId);
  const isTeam = teammates.length > 0;
  const options = [
    { value: null, title: 'Assign later', icon: CircleDashedIcon },
    isTeam && {
      value: SPLIT,
      title: 'Split evenly',
      subtitle: 'By what each person has open, and their days here',
      icon: ScaleIcon,
    },
    {
      value: EVERYONE,
      title: 'Everyone',
      subtitle: isTeam ? 'Each member ticks their own' : 'Teammates are offered a copy on joining',
      icon: UsersIcon,
    },
    { value: myId, title: 'All to me', icon: UserIcon },
    ...teammates.map(({ id, displayName }) => ({
      value: id,
      title: `All to ${displayName}`,
      icon: UserIcon,
    })),
  ].filter(Boolean);

  return (
    <>
      <SelectField
        label={LABEL}
        text={options.find((option) => option.value === value)?.title}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={`${LABEL}?`}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
