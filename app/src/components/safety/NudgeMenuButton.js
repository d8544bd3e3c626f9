import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { abuseReportOpened } from '../../store/abuseReportSlice.js';
import { showToast } from '../../ui/feedback/toast.js';
import IconButton from '../../ui/IconButton.js';
import { EllipsisIcon, ShieldAlertIcon } from '../../ui/icons.js';
import OptionSheet from '../../ui/overlays/OptionSheet.js';
import { useTheme } from '../../ui/useTheme.js';
import { useMuteOption } from './useMuteOption.js';

export default function NudgeMenuButton({ id, fromId, fromName, style }) {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const [muteRow, setMuted] = useMuteOption(fromId);
  const [isOpen, setIsOpen] = useState(false);
  const report = () => dispatch(abuseReportOpened({ kind: 'nudge', id }));

  function mute() {
    if (setMuted(true)) showToast({ title: `${fromName} is muted`, text: 'Unmute them in My.' });
  }

  return (
    <>
      <IconButton
        icon={EllipsisIcon}
        size={18}
        color={colors.muted}
        label={`Mute or report ${fromName}`}
        style={style}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={`${fromName}’s nudge`}
          options={[
            { icon: ShieldAlertIcon, title: 'Report abuse', onPress: report },
            { ...muteRow, onPress: mute },
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
