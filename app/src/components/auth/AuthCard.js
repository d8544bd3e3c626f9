import { useFormikContext } from 'formik';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectPendingInvite } from '../../store/inviteSlice.js';
import AppText from '../../ui/AppText.js';
import Banner from '../../ui/feedback/Banner.js';
import Card from '../../ui/layout/Card.js';
import SubmitButton from '../../ui/forms/SubmitButton.js';
import { UsersIcon } from '../../ui/icons.js';
import LogoDisc from '../../ui/LogoDisc.js';
import Screen from '../../ui/layout/Screen.js';
import { radius, spacing } from '../../ui/theme.js';
import PolicyLinks from '../safety/PolicyLinks.js';
import AppleSignInButton from './AppleSignInButton.js';
import { failureStatus } from './useEmailSignIn.js';

/** The card around a sign-in or sign-up form. The form's status is the failure to show. */
export default function AuthCard({ greeting, submitTitle, busyTitle, footer, children }) {
  const { status, setStatus } = useFormikContext();
  const inviteCode = useSelector(selectPendingInvite);

  return (
    <Screen edges={['top', 'bottom']} contentStyle={styles.page}>
      <Card style={styles.card}>
        <View style={styles.brand}>
          <LogoDisc size={80} />
          <AppText variant="title" heading={1} center>
            Goal Rooms
          </AppText>
          <AppText variant="label" tone="muted" center>
            {greeting}
          </AppText>
        </View>
        {inviteCode && <Banner icon={UsersIcon} text={`Your invite ${inviteCode} opens next.`} />}
        {children}
        {status && <Banner tone="danger" {...status} />}
        <SubmitButton title={submitTitle} busyTitle={busyTitle} style={styles.submit} />
        <AppleSignInButton onError={(error) => setStatus(failureStatus(error))} />
        {footer}
      </Card>
      <PolicyLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { justifyContent: 'center' },
  card: { gap: spacing.md, padding: 20, borderRadius: radius.dialog },
  brand: { alignItems: 'center', gap: spacing.sm, marginVertical: spacing.xs },
  submit: { marginTop: spacing.xs },
});
