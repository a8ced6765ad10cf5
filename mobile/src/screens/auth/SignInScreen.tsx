import { Image } from 'expo-image';
import type { LucideIcon } from 'lucide-react-native';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet } from 'react-native';
import { Banner } from '@components/feedback/Banner';
import { Button } from '@components/controls/Button';
import { Emblem } from '@components/content/Emblem';
import { Screen } from '@components/layout/Screen';
import { Text } from '@components/content/Text';
import { TextField } from '@components/controls/TextField';
import { Box } from '@components/primitives/Box';
import { APP_NAME } from '@config/release';
import {
  useCodeStep,
  useEmailStep,
  useNameStep,
  useSignInScreen,
} from '@hooks/account/useSignInScreen';
import { signOut } from '@services/account/signOut';
import type { AwaitedCode } from '@store/session';
import { fonts, layout, spacing, typography } from '@theme';

const mark = require('../../../assets/icons/mark.png');

function AppName() {
  return (
    <Box style={styles.appName}>
      <Image source={mark} accessibilityLabel="" aria-hidden style={styles.mark} />
      <Text variant="overline" tone="soft">
        {APP_NAME}
      </Text>
    </Box>
  );
}

function Intro({ icon, title, message }: { icon?: LucideIcon; title: string; message: string }) {
  return (
    <Box style={styles.intro}>
      {icon ? <Emblem icon={icon} /> : <AppName />}
      <Text role="heading" aria-level={1} variant="display" tone="strong">
        {title}
      </Text>
      <Text variant="large" tone="soft">
        {message}
      </Text>
    </Box>
  );
}

function EmailStep({ email }: { email: string }) {
  const { control, submit, busy, failure, notice } = useEmailStep(email);
  return (
    <>
      <Intro
        title="Sign in"
        message="Enter your email to get a one-time code. If you are new, this also makes your account."
      />
      {notice && <Banner message={notice} />}
      <TextField
        control={control}
        name="email"
        label="Email"
        placeholder="you@example.org"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      {failure && <Banner {...failure} />}
      <Button label="Send code" onPress={submit} busy={busy} />
    </>
  );
}

function CodeStep({ awaited, onBack }: { awaited: AwaitedCode; onBack: () => void }) {
  const step = useCodeStep(awaited);
  return (
    <>
      <Intro icon={KeyRound} title="Enter your code" message={step.explanation} />
      <TextField
        control={step.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="done"
        onChangeText={step.submitIfComplete}
        onSubmitEditing={step.submit}
        style={styles.code}
      />
      {step.failure && <Banner {...step.failure} />}
      {step.resendFailure && <Banner kind="error" message={step.resendFailure} />}
      {step.resent && <Banner kind="success" message="A new code is on its way. Use that one." />}
      <Button label="Sign in" onPress={step.submit} busy={step.busy} />
      <Box style={styles.links}>
        <Button
          label="Send a new code"
          variant="plain"
          compact
          onPress={step.resend}
          busy={step.resending}
        />
        <Button label="Change email" variant="plain" compact onPress={onBack} />
      </Box>
    </>
  );
}

function NameStep() {
  const { control, submit, busy, failure } = useNameStep();
  return (
    <>
      <Intro
        icon={UserRound}
        title="Choose a name"
        message="Other stargazers see it beside your chat messages. They never see your email."
      />
      <TextField
        control={control}
        name="displayName"
        label="Display name"
        hint="3–24 characters. You can change it later."
        autoComplete="nickname"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {failure && <Banner {...failure} />}
      <Button label="Continue" onPress={submit} busy={busy} />
      <Button label="Use another email" variant="plain" compact onPress={signOut} />
    </>
  );
}

export function SignInScreen() {
  const { needsName, awaitedCode, lastEmail, startOver } = useSignInScreen();
  return (
    <Screen headerless sky="ridge" maxWidth={layout.formWidth} contentStyle={styles.form}>
      {needsName && <NameStep />}
      {awaitedCode && <CodeStep awaited={awaitedCode} onBack={startOver} />}
      {!needsName && !awaitedCode && <EmailStep email={lastEmail} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { justifyContent: 'center', padding: spacing.xxl, gap: spacing.lg },
  intro: { alignItems: 'flex-start', gap: spacing.md, marginBottom: spacing.sm },
  appName: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  mark: { width: 56, height: 56 },
  code: {
    fontFamily: fonts.semibold,
    fontSize: typography.value.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
