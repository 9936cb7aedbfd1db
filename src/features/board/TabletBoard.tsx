import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme';
import { BoardHeader } from './BoardHeader';
import { BoardList } from './BoardList';
import { BoardMap } from './BoardMap';
import type { Board } from './useBoard';

type Props = { board: Board };

const SIDEBAR_WIDTH_DP = 400;

/** The list in a sidebar beside a full-height map. */
export function TabletBoard({ board }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.sidebar, { width: SIDEBAR_WIDTH_DP + insets.left }]}>
        <BoardHeader incidents={board.incidentsQuery.data} style={styles.header} />
        <View style={[styles.list, { paddingLeft: insets.left }]}>
          <BoardList board={board} />
        </View>
      </View>
      <View style={styles.main}>
        {/* The status bar's light text spans both columns. */}
        <View style={{ height: insets.top, backgroundColor: colors.panel }} />
        <BoardMap board={board} edgeInsets={{ top: 0, right: insets.right, bottom: 0, left: 0 }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  sidebar: { gap: spacing.sm },
  header: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  list: { flex: 1 },
  main: { flex: 1 },
});
