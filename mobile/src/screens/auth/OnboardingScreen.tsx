import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Button } from '@components/controls/Button';
import { IconButton } from '@components/controls/IconButton';
import {
  AlertPicture,
  ChatPicture,
  PositionPicture,
  ScorePicture,
} from '@components/account/OnboardingPictures';
import { Screen } from '@components/layout/Screen';
import { ShrinkToFit } from '@components/layout/ShrinkToFit';
import { Text } from '@components/content/Text';
import { APP_NAME } from '@config/release';
import { useOnboardingScreen } from '@hooks/account/useOnboardingScreen';
import { useAnnouncement } from '@hooks/common/useAnnouncement';
import { layout, makeStyles, radii, spacing, touch } from '@theme';

const PANELS = [
  {
    Picture: ScorePicture,
    title: 'Is tonight worth it?',
    message:
      'Every hour gets a sky score from 0 to 100, made from cloud, moonlight, wind, dew and darkness.',
  },
  {
    Picture: AlertPicture,
    title: 'Catch the clear nights',
    message:
      'Say how good the sky must be at each site, and get an alert when such a night is coming.',
  },
  {
    Picture: ChatPicture,
    title: 'Look up together',
    message: 'Ask a first question, compare gear or share tonight’s sky in the chat rooms.',
  },
  {
    Picture: PositionPicture,
    title: 'Start where you are',
    message:
      'Allow location access for a forecast of wherever you are. Or skip it, and add places by name or on the map.',
  },
] as const;

const SWIPE_DISTANCE = 40;

export function OnboardingScreen() {
  const styles = useStyles();
  const { index, isLast, move, allowLocation, asking, finish } = useOnboardingScreen(PANELS.length);
  const { Picture, title, message } = PANELS[index] ?? PANELS[0];
  useAnnouncement(`${title} ${message}`);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ velocityX, translationX }) => move(-Math.sign(translationX || velocityX)));

  const footer = (
    <>
      <View
        accessible
        role="img"
        aria-label={`Step ${index + 1} of ${PANELS.length}`}
        style={styles.dots}>
        {PANELS.map((panel, at) => (
          <View key={panel.title} style={[styles.dot, at === index && styles.currentDot]} />
        ))}
      </View>
      {isLast ? (
        <Button label="Allow location access" onPress={allowLocation} busy={asking} />
      ) : (
        <Button label="Continue" onPress={() => move(1)} />
      )}
      <Button label="Skip" variant="plain" onPress={isLast ? finish : () => move(PANELS.length)} />
    </>
  );

  return (
    <Screen headerless maxWidth={layout.formWidth} contentStyle={styles.page} footer={footer}>
      <View style={styles.top}>
        <Text variant="overline" tone="soft" align="center">
          {APP_NAME}
        </Text>
        {index > 0 && (
          <IconButton
            icon={ChevronLeft}
            label="Back"
            onPress={() => move(-1)}
            style={styles.back}
          />
        )}
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} style={styles.panel}>
          <ShrinkToFit style={styles.picture}>
            <Picture />
          </ShrinkToFit>
          <View aria-live="polite" style={styles.words}>
            <Text role="heading" aria-level={1} variant="title" tone="strong" align="center">
              {title}
            </Text>
            <Text variant="large" tone="soft" align="center">
              {message}
            </Text>
          </View>
        </View>
      </GestureDetector>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { paddingTop: spacing.sm, paddingBottom: 0, gap: spacing.sm },
  top: { minHeight: touch.target, justifyContent: 'center' },
  back: { position: 'absolute', left: -spacing.sm },
  panel: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  picture: { width: '100%', maxWidth: 320, maxHeight: 240, alignSelf: 'center' },
  words: { minHeight: 132, gap: spacing.sm },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.control },
  currentDot: { width: 24, backgroundColor: colors.accentText },
}));
