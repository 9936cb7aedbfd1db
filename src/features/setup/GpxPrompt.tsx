import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card, IconTile, Text } from '../../components/ui';
import { colors, spacing } from '../../theme';

type Props = { pendingFileName: string | null; onPress: () => void };

/** Replaces the route card until a file has been read. */
export function GpxPrompt({ pendingFileName, onPress }: Props): ReactElement {
  if (pendingFileName !== null) {
    return (
      <Card style={styles.card}>
        <ActivityIndicator size="large" color={colors.accent} aria-label="Reading the file" />
        <View>
          <Text variant="heading" isCentered>
            Reading the route…
          </Text>
          <Text variant="label" tone="secondary" isCentered numberOfLines={2}>
            {pendingFileName}
          </Text>
        </View>
      </Card>
    );
  }

  return (
    <Card aria-label="Choose GPX file" onPress={onPress} style={[styles.card, styles.prompt]}>
      <IconTile icon="document-attach-outline" isLarge />
      <View>
        <Text variant="heading" tone="accent" isCentered>
          Choose GPX file
        </Text>
        <Text variant="label" tone="secondary" isCentered>
          You’ll see the route, its direction and its length before you save.
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    maxHeight: 416,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  prompt: { borderStyle: 'dashed', borderWidth: 1.5, borderColor: colors.inactive },
});
