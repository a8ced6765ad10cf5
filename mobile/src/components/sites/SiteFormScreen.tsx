import { usePreventRemove } from '@react-navigation/native';
import { formatCoordinates } from '@stargazing/core/geo';
import type { Coordinates } from '@stargazing/core/schemas';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { SiteForm } from '@hooks/sites/useSiteForm';
import { spacing } from '@theme';
import { Banner } from '@components/feedback/Banner';
import { Button } from '@components/controls/Button';
import { Card } from '@components/layout/Card';
import { Screen } from '@components/layout/Screen';
import { TextField } from '@components/controls/TextField';
import { BortleField } from './BortleField';
import { SpotLine } from './SpotLine';

interface SiteFormScreenProps {
  form: SiteForm;
  point: Coordinates;
  placeName: string;
  /** Offered beside the place. Back then does this too, in place of leaving. */
  onChangePlace?: () => void;
  children?: ReactNode;
}

export function SiteFormScreen(props: SiteFormScreenProps) {
  const { form, point, placeName, onChangePlace, children } = props;
  const { control, failure, submit, busy, isDone } = form;
  usePreventRemove(onChangePlace !== undefined && !isDone, () => onChangePlace?.());
  return (
    <Screen
      sky="ridge"
      contentStyle={styles.fields}
      footer={
        <>
          {failure && <Banner {...failure} />}
          <Button label="Save" busy={busy} onPress={submit} />
        </>
      }>
      <Card>
        <SpotLine title={placeName} detail={formatCoordinates(point)}>
          {onChangePlace && (
            <Button
              label="Change"
              variant="plain"
              compact
              onPress={onChangePlace}
              style={styles.action}
            />
          )}
        </SpotLine>
      </Card>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Back garden"
        autoCapitalize="words"
        selectTextOnFocus
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="bortle"
        render={({ field }) => <BortleField value={field.value} onChange={field.onChange} />}
      />
      <TextField
        control={control}
        name="horizonNote"
        label="Horizon note"
        hint="Optional. What blocks the view, and in which direction."
        placeholder="Trees hide the south-west"
        multiline
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xl },
  action: { marginRight: -spacing.sm },
});
