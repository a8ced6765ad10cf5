import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { layout, makeStyles, radii, spacing, useTheme } from '@theme';
import { Banner } from './Banner';
import { Button, type ButtonProps } from '@components/controls/Button';
import { DoubleTapShield } from '@components/controls/DoubleTapShield';
import { RedVeil } from '@components/redLight/RedVeil';
import { Text } from '@components/content/Text';
import { Box } from '@components/primitives/Box';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  /** Why the last action failed. */
  error?: string | null;
  /** Stacked above the closing button. */
  actions?: ButtonProps[];
  closeLabel?: string;
  onClose: () => void;
  /** iOS shows one dialog at a time: open the next from here. */
  onHidden?: () => void;
  children?: ReactNode;
}

/** Costs a screen nothing until it is first shown. From then on it stays, so that it can fade. */
export function Dialog(props: DialogProps) {
  const [wasShown, setWasShown] = useState(false);
  if (props.visible && !wasShown) {
    setWasShown(true);
  }
  return wasShown && <DialogWindow {...props} />;
}

function DialogWindow({
  visible,
  title,
  message,
  error,
  actions = [],
  closeLabel = 'Cancel',
  onClose,
  onHidden,
  children,
}: DialogProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  // A request that is on its way cannot be called back, so closing must not seem to cancel it.
  const isBusy = actions.some(action => action.busy);
  const close = isBusy ? () => {} : onClose;
  return (
    <Modal
      isVisible={visible}
      aria-label={title}
      onBackdropPress={close}
      onBackButtonPress={close}
      onModalHide={onHidden ?? (() => {})}
      animationIn="fadeIn"
      animationOut="fadeOut"
      animationInTiming={150}
      animationOutTiming={120}
      backdropColor={colors.page}
      backdropOpacity={0.8}
      backdropTransitionOutTiming={1}
      deviceWidth={width}
      deviceHeight={height}
      style={styles.modal}>
      {/* The library's own `avoidKeyboard` does nothing on Android. */}
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <Box style={styles.panel}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" aria-level={2} variant="section" tone="strong">
              {title}
            </Text>
            {message ? <Text tone="soft">{message}</Text> : null}
            {children}
            {error ? <Banner kind="error" message={error} /> : null}
            <Box style={styles.actions}>
              {actions.map(action => (
                <Button key={action.label} {...action} />
              ))}
              <Button label={closeLabel} variant="plain" disabled={isBusy} onPress={onClose} />
            </Box>
          </ScrollView>
          {/* A dialog is a window of its own, over the app's veil. */}
          <RedVeil />
        </Box>
      </KeyboardAvoidingView>
      <DoubleTapShield />
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  modal: { margin: 0 },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: layout.gutter,
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: layout.formWidth,
    maxHeight: '90%',
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.edge,
    borderWidth: 1,
    borderRadius: radii.panel,
  },
  content: { padding: spacing.xl, paddingBottom: spacing.md, gap: spacing.md },
  actions: { gap: spacing.sm, marginTop: spacing.xs },
}));
