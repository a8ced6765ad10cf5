import { useEffect } from 'react';
import { useProfile } from '@hooks/account/useProfile';
import { useRequestForm } from '@hooks/common/useRequestForm';
import { nameSchema } from '@hooks/account/useSignInScreen';
import { renameProfile } from '@services/account/profile';
import { Dialog } from '@components/feedback/Dialog';
import { TextField } from '@components/controls/TextField';

export function DisplayNameDialog({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { displayName } = useProfile();
  const { form, control, submit, busy, failure } = useRequestForm(
    nameSchema,
    { displayName },
    values => renameProfile(values.displayName).then(onClose)
  );

  useEffect(() => {
    if (!visible) {
      form.reset({ displayName });
    }
  }, [visible, displayName, form]);

  return (
    <Dialog
      visible={visible}
      title="Change your name"
      error={failure?.message}
      actions={[{ label: 'Save', onPress: submit, busy }]}
      onClose={onClose}>
      <TextField
        control={control}
        name="displayName"
        label="Display name"
        hint="3–24 characters, shown beside your chat messages."
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
