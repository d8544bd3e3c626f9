import { useState } from 'react';
import { showToast } from '../../ui/feedback/toast.js';
import IconButton from '../../ui/IconButton.js';
import { EllipsisIcon, ShieldAlertIcon } from '../../ui/icons.js';
import OptionSheet from '../../ui/overlays/OptionSheet.js';
import { useTheme } from '../../ui/useTheme.js';
import ReportAbuseSheet from './ReportAbuseSheet.js';
import { useMuteOption } from './useMuteOption.js';

export default function NudgeMenuButton({ id, fromId, fromName, style }) {
  const { colors } = useTheme();
  const [muteRow, setMuted] = useMuteOption(fromId);
  const [shown, setShown] = useState(null);
  const close = () => setShown(null);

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
        onPress={() => setShown('menu')}
      />
      {shown === 'menu' && (
        <OptionSheet
          title={`${fromName}’s nudge`}
          options={[
            { icon: ShieldAlertIcon, title: 'Report abuse', onPress: () => setShown('report') },
            { ...muteRow, onPress: mute },
          ]}
          onClose={close}
        />
      )}
      {shown === 'report' && <ReportAbuseSheet kind="nudge" id={id} onClose={close} />}
    </>
  );
}
