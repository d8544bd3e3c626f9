import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MEMBERS_PER_ROOM } from '../../../../core/limits.js';
import { API_URL } from '../../config/environment';
import { renewInviteCode } from '../../store/roomActions.js';
import { selectMembers, selectRoom } from '../../store/roomSelectors.js';
import { selectPublicUrl } from '../../store/sessionSlice.js';
import AppText from '../../ui/AppText.js';
import Banner from '../../ui/feedback/Banner.js';
import Button from '../../ui/Button.js';
import { copyText } from '../../ui/sharing/copyText.js';
import { CloudUploadIcon, CopyIcon, RefreshCwIcon, ShareIcon } from '../../ui/icons.js';
import ConfirmModal from '../../ui/overlays/ConfirmModal.js';
import Sheet from '../../ui/overlays/Sheet.js';
import Row from '../../ui/layout/Row.js';
import { shareText } from '../../ui/sharing/shareText';
import { radius, spacing } from '../../ui/theme.js';
import { themed } from '../../ui/useTheme.js';
import { showToast } from '../../ui/feedback/toast.js';

// A link does not survive installing the app, so the code is spelled out too.
const invitation = ({ name, inviteCode }, origin) =>
  `Join “${name}” on Goal Rooms:\n${origin}/join/${inviteCode}\nCode: ${inviteCode}`;

function RenewButton({ roomId }) {
  const dispatch = useDispatch();
  const [step, setStep] = useState(null);

  async function handleRenew() {
    setStep('renewing');
    await dispatch(renewInviteCode(roomId)).catch((error) =>
      showToast({ type: 'error', title: error.message }),
    );
    setStep(null);
  }

  return (
    <>
      <Button
        title="Get a new code"
        variant="plain"
        small
        icon={RefreshCwIcon}
        busy={step === 'renewing'}
        onPress={() => setStep('asking')}
      />
      <ConfirmModal
        visible={step === 'asking'}
        title="Get a new code?"
        text="The old code and its links will stop working. Everyone in the room stays."
        confirmTitle="New code"
        onConfirm={handleRenew}
        onClose={() => setStep(null)}
      />
    </>
  );
}

export default function InviteSheet({ onClose }) {
  const styles = useStyles();
  const room = useSelector(selectRoom);
  const memberCount = useSelector((state) => selectMembers(state).length);
  const origin = useSelector(selectPublicUrl) ?? API_URL;
  if (!room) return null;

  return (
    <Sheet
      title="Invite teammates"
      subtitle={`Anyone with the code can join · ${memberCount} of ${MEMBERS_PER_ROOM}`}
      onClose={onClose}
    >
      {memberCount >= MEMBERS_PER_ROOM && (
        <Banner
          tone="warning"
          title="Room is full."
          text="The code works again when someone leaves."
        />
      )}
      {room.inviteCode ? (
        <>
          <View style={styles.plate}>
            <AppText
              testID="invite-code"
              variant="figure"
              tone="brand"
              center
              selectable
              style={styles.code}
            >
              {room.inviteCode}
            </AppText>
          </View>
          <Row wrap gap={spacing.gap}>
            <Button
              title="Copy"
              variant="secondary"
              icon={CopyIcon}
              style={styles.action}
              onPress={() => copyText(room.inviteCode, 'Code copied')}
            />
            <Button
              title="Share link"
              icon={ShareIcon}
              style={styles.action}
              onPress={() => shareText(invitation(room, origin))}
            />
          </Row>
          <RenewButton roomId={room.id} />
        </>
      ) : (
        <Banner
          icon={CloudUploadIcon}
          title="No code yet"
          text="It appears here as soon as this room has reached the server."
        />
      )}
    </Sheet>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    plate: {
      paddingVertical: spacing.xl,
      borderRadius: radius.button,
      backgroundColor: colors.field,
    },
    code: { letterSpacing: 6 },
    action: { flexGrow: 1 },
  }),
);
