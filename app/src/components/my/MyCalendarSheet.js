import { useEffect, useState } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { dateOf, longDate } from '../../../../core/dates.js';
import {
  endCalendarAddress,
  readCalendarAddress,
  renewCalendarAddress,
} from '../../store/calendarAddressActions.js';
import { selectIsOnline, selectToday } from '../../store/deviceSlice.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import Banner from '../../ui/feedback/Banner.js';
import LoadingState from '../../ui/feedback/LoadingState.js';
import { showToast } from '../../ui/feedback/toast.js';
import { CalendarPlusIcon, CopyIcon, RefreshCwIcon } from '../../ui/icons.js';
import Row from '../../ui/layout/Row.js';
import ConfirmModal from '../../ui/overlays/ConfirmModal.js';
import Sheet from '../../ui/overlays/Sheet.js';
import { copyText } from '../../ui/sharing/copyText.js';
import { radius, spacing } from '../../ui/theme.js';
import { themed } from '../../ui/useTheme.js';

const RENEW = {
  action: renewCalendarAddress,
  title: 'Get a new address?',
  text: 'Calendars that use the old one will stop updating.',
  confirmTitle: 'New address',
};
const TURN_OFF = {
  action: endCalendarAddress,
  title: 'Turn off My calendar?',
  text: 'The address will stop working. Remove the calendar from your calendar app too.',
  confirmTitle: 'Turn it off',
};

function NewAddress({ url }) {
  const styles = useStyles();
  const subscribe = () =>
    Linking.openURL(url.replace(/^https?/, 'webcal')).catch(() =>
      showToast({ type: 'error', title: 'No calendar app took it. Copy the address instead.' }),
    );
  return (
    <>
      <View style={styles.plate}>
        <AppText testID="calendar-address" variant="meta" selectable>
          {url}
        </AppText>
      </View>
      <AppText variant="label">
        In your calendar app, add a calendar from a URL and paste this. It is shown only now. Anyone
        who has it can see these titles and dates.
      </AppText>
      <Button
        title="Copy address"
        icon={CopyIcon}
        onPress={() => copyText(url, 'Address copied')}
      />
      {Platform.OS === 'ios' && (
        <Button
          title="Add to Calendar"
          variant="secondary"
          icon={CalendarPlusIcon}
          onPress={subscribe}
        />
      )}
    </>
  );
}

export default function MyCalendarSheet({ onClose }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const isOnline = useSelector(selectIsOnline);
  // { createdAt } as read, { url } once made here, and {} once turned off.
  const [address, setAddress] = useState(null);
  const [failure, setFailure] = useState(null);
  const [question, setQuestion] = useState(null);
  const [running, setRunning] = useState(null);

  useEffect(() => {
    if (address) return;
    dispatch(readCalendarAddress()).then(
      (status) => {
        setAddress((known) => known ?? status);
        setFailure(null);
      },
      (error) => setFailure(error.message),
    );
  }, [dispatch, address, isOnline]);

  async function change(step) {
    setRunning(step);
    setFailure(null);
    try {
      setAddress((await dispatch(step.action())) || {});
    } catch (error) {
      setFailure(error.message);
    }
    setRunning(null);
  }

  const isOn = Boolean(address?.url || address?.createdAt);
  const asks = (step) => ({
    variant: 'plain',
    small: true,
    style: styles.action,
    busy: running === step,
    onPress: () => running || setQuestion(step),
  });

  return (
    <Sheet
      title="My calendar"
      subtitle="Your rooms’ events and deadlines and your dated to-dos, in any calendar app. Memos and notes stay out."
      onClose={onClose}
    >
      {failure && <Banner tone="danger" text={failure} />}
      {!address && !failure && <LoadingState />}
      {address?.url && <NewAddress url={address.url} />}
      {address?.createdAt && (
        <Banner
          icon={CalendarPlusIcon}
          title={`On since ${longDate(dateOf(address.createdAt), today)}`}
          text="The address is shown only once. If you need it again, get a new one."
        />
      )}
      {address && (
        <AppText variant="meta" tone="muted">
          Calendar apps can take hours to show a change, so don’t count on them to remind you.
        </AppText>
      )}
      {address && !isOn && (
        <Button
          title="Get my address"
          icon={CalendarPlusIcon}
          busy={running === RENEW}
          onPress={() => change(RENEW)}
        />
      )}
      {isOn && (
        <Row wrap gap={spacing.gap}>
          <Button title="Get a new address" icon={RefreshCwIcon} {...asks(RENEW)} />
          <Button title="Turn off" {...asks(TURN_OFF)} />
        </Row>
      )}
      {question && (
        <ConfirmModal
          {...question}
          onConfirm={() => change(question)}
          onClose={() => setQuestion(null)}
        />
      )}
    </Sheet>
  );
}

const useStyles = themed(({ colors }) =>
  StyleSheet.create({
    plate: { padding: spacing.md, borderRadius: radius.field, backgroundColor: colors.field },
    action: { flexGrow: 1 },
  }),
);
