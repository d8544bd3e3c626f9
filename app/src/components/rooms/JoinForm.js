import { useFormikContext } from 'formik';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { readInviteCode } from '../../../../core/inviteCode.js';
import { MEMBERS_PER_ROOM } from '../../../../core/limits.js';
import { joinSchema } from '../../../../core/schemas/room.js';
import { plural } from '../../../../core/text.js';
import { selectIsOnline } from '../../store/deviceSlice.js';
import { joinWithCode, previewInvite } from '../../store/roomActions.js';
import AppText from '../../ui/AppText.js';
import Banner from '../../ui/feedback/Banner.js';
import Card from '../../ui/layout/Card.js';
import Form from '../../ui/forms/Form.js';
import FormTextField from '../../ui/forms/FormTextField.js';
import SubmitButton from '../../ui/forms/SubmitButton.js';
import { UsersIcon } from '../../ui/icons.js';
import IconText from '../../ui/IconText.js';
import Screen from '../../ui/layout/Screen.js';

/** Sends the form as it mounts. */
function AutoSubmit() {
  const { submitForm } = useFormikContext();
  useEffect(() => {
    submitForm();
  }, [submitForm]);
  return null;
}

const isFull = ({ memberCount }) => memberCount >= MEMBERS_PER_ROOM;
const isJoinable = (preview) => preview !== null && !isFull(preview);

function buttonFor(preview) {
  if (!preview) return { title: 'Find room', busyTitle: 'Looking…' };
  if (isFull(preview)) return { title: 'Check again', busyTitle: 'Looking…', variant: 'secondary' };
  return { title: 'Join', busyTitle: 'Joining…' };
}

function PreviewCard({ name, goal, memberCount }) {
  return (
    <Card testID="room-preview">
      <AppText variant="meta" tone="muted">
        You are invited to
      </AppText>
      <AppText variant="cardTitle" heading={2}>
        {name}
      </AppText>
      <AppText>{goal}</AppText>
      <IconText icon={UsersIcon}>{plural(memberCount, 'member')}</IconText>
      {isFull({ memberCount }) && (
        <Banner
          tone="warning"
          title="Room is full."
          text={`A room holds ${MEMBERS_PER_ROOM} members. You can join when one leaves.`}
        />
      )}
    </Card>
  );
}

/** Sending it once shows the room behind the code; sending it again joins, if there is a place. */
export default function JoinForm({ linkCode, onJoined }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [found, setFound] = useState(null);
  const previewOf = (text) => (found && found.code === readInviteCode(text) ? found : null);

  async function handleSubmit(values, { setErrors }) {
    const code = readInviteCode(values.code);
    try {
      if (!isJoinable(previewOf(code))) {
        const preview = await dispatch(previewInvite(code));
        if (!preview.roomId) return setFound({ ...preview, code });
      }
      await dispatch(joinWithCode(code));
      onJoined();
    } catch (error) {
      if (error.code === 'code_not_found') setFound(null);
      if (error.code === 'room_full') setFound({ ...found, memberCount: MEMBERS_PER_ROOM });
      else setErrors({ code: error.message });
    }
  }

  return (
    <Form initialValues={{ code: linkCode }} validationSchema={joinSchema} onSubmit={handleSubmit}>
      {({ values }) => {
        const preview = previewOf(values.code);
        return (
          <Screen footer={<SubmitButton {...buttonFor(preview)} />}>
            <Card>
              <FormTextField
                name="code"
                label="Invite code"
                placeholder="ABC234"
                hint={
                  preview ? undefined : 'Type the code, or paste the link or the whole invitation.'
                }
                submits={!preview}
                autoFocus={!linkCode}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
              />
            </Card>
            {preview && <PreviewCard {...preview} />}
            {/* A link's room is looked up at once, or when the connection returns. It is never joined unasked. */}
            {linkCode !== '' && values.code === linkCode && isOnline && !found && <AutoSubmit />}
          </Screen>
        );
      }}
    </Form>
  );
}
