import { type ReactElement, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Icon,
  IconButton,
  Text,
  useBackButton,
  useHasIllustrationSpace,
} from '../../components/ui';
import { formatLength, joinDetails } from '../../helpers/format';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import { useStartReport } from '../../hooks/reports/useStartReport';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import type { Stage } from '../../services/api/types';
import {
  colors,
  CONTENT_MAX_WIDTH_DP,
  PINNED_TEXT_MAX_FONT_SCALE,
  radius,
  spacing,
  touchTarget,
} from '../../theme';
import { HazardBanner } from '../alerts/HazardBanner';
import { REPORT_BUTTON_MARGIN_DP, ReportButton } from '../stageMap/ReportButton';
import { AcknowledgeAction } from './AcknowledgeAction';
import { getReleaseBannerState } from './releaseBannerState';
import { ReleaseHazards } from './ReleaseHazards';
import type { PendingRelease } from './usePendingRelease';

type Props = PendingRelease & { isBelowAlertBar: boolean };

/**
 * The 0 car's full-screen notice of an approved request. While a stage is opened, Report keeps its
 * position on the banner, so that a tap meant for it neither fails nor acknowledges the release.
 */
export function ReleaseBanner({
  stage,
  request,
  openedStage,
  onMinimize,
  isBelowAlertBar,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const hasEmblem =
    useHasIllustrationSpace(openedStage ? touchTarget.report : 0) && !isBelowAlertBar;
  const { timezone } = useOpenEvent();
  const status = useConnectionStatus();
  const banner = getReleaseBannerState({ stage, request, status, timezone });
  const startReport = useStartReport();
  useBackButton(onMinimize);
  useEffect(() => Keyboard.dismiss(), []);

  function reportIncident(reportStage: Stage): void {
    // The banner would otherwise return after Send and cover the report's delivery state.
    onMinimize();
    startReport(reportStage);
  }

  return (
    <View
      role="alertdialog"
      aria-label={banner.title}
      style={[
        styles.fill,
        {
          backgroundColor: colors[banner.tone],
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <View style={styles.header}>
        <HazardBanner style={styles.hazard} />
        <IconButton
          icon="chevron-down"
          label="Minimise"
          variant="inverse"
          onPress={onMinimize}
          style={styles.minimize}
        />
      </View>
      <ScrollView contentContainerStyle={[styles.column, styles.content]}>
        <View aria-live="assertive" style={styles.summary}>
          {hasEmblem && (
            <View style={styles.emblem}>
              <Icon name={banner.icon} size={64} color={colors.textInverse} />
            </View>
          )}
          <Text
            role="heading"
            variant="readout"
            tone="inverse"
            isCentered
            style={hasEmblem ? styles.title : styles.compactTitle}
          >
            {banner.title}
          </Text>
          <Text
            variant="heading"
            tone="inverse"
            isCentered
            maxFontSizeMultiplier={PINNED_TEXT_MAX_FONT_SCALE}
          >
            {joinDetails(stage.name, formatLength(stage.lengthM))}
          </Text>
          <Text tone="inverse" isCentered maxFontSizeMultiplier={PINNED_TEXT_MAX_FONT_SCALE}>
            {banner.message}
          </Text>
        </View>
        <ReleaseHazards stageId={stage.id} />
      </ScrollView>
      <View style={[styles.column, styles.actions]}>
        {banner.canAcknowledge && (
          <AcknowledgeAction
            requestId={request.id}
            variant={banner.tone === 'panel' ? 'primary' : 'dark'}
          />
        )}
        {openedStage && (
          <View style={styles.report}>
            <ReportButton onPress={() => reportIncident(openedStage)} />
          </View>
        )}
      </View>
    </View>
  );
}

const EMBLEM_SIZE_DP = 132;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  hazard: { flex: 1, marginVertical: spacing.sm },
  minimize: { width: touchTarget.gloved, height: touchTarget.gloved },
  column: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH_DP,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
    gap: spacing.sm,
  },
  content: { flexGrow: 1 },
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xl,
  },
  emblem: {
    width: EMBLEM_SIZE_DP,
    height: EMBLEM_SIZE_DP,
    marginBottom: spacing.lg,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.highlight,
  },
  title: { maxWidth: 320, fontSize: 48, lineHeight: 54 },
  compactTitle: { fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  actions: { paddingTop: spacing.md, paddingBottom: REPORT_BUTTON_MARGIN_DP },
  report: { alignSelf: 'center', marginTop: spacing.sm },
});
