import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, IconTile, Text, useHasIllustrationSpace } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import type { LocationPermissionState } from '../../services/device';
import { radius, spacing } from '../../theme';

const TEXTS = {
  undetermined: {
    title: 'See your km on the stage',
    message:
      'Your location gives your km and hazard alerts, also with the screen locked. It leaves this phone only in a report.',
  },
  denied: {
    title: 'Stagewatch can’t find you',
    message: 'Allow location for your km and hazard alerts. You can still report and type the km.',
  },
  approximate: {
    title: 'Turn on precise location',
    message:
      'An approximate location can’t give your km or hazard alerts. You can still report and type the km.',
  },
};

type Props = { permission: Exclude<LocationPermissionState, 'granted'> };

/** Explains the permission in place of the map. A sheet would cover Report. */
export function LocationCard({ permission }: Props): ReactElement {
  const { device, permissions } = useServices();
  const hasIcon = useHasIllustrationSpace();
  const { title, message } = TEXTS[permission];

  return (
    <Card style={styles.card}>
      {hasIcon && <IconTile icon="location-outline" isLarge />}
      <Text role="heading" variant="subtitle" isCentered>
        {title}
      </Text>
      <Text tone="secondary" isCentered style={styles.message}>
        {message}
      </Text>
      {permission === 'undetermined' ? (
        <Button
          label="Continue"
          variant="dark"
          onPress={() => void permissions.request('location')}
          style={styles.button}
        />
      ) : (
        <Button
          label="Open settings"
          variant="secondary"
          onPress={() => void device.openSystemSettings()}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    padding: spacing.gutter,
    borderRadius: radius.sheet,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
  },
  message: { maxWidth: 270 },
  button: { alignSelf: 'stretch', marginTop: spacing.xs },
});
