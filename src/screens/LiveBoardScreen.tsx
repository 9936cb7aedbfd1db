import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { PhoneBoard } from '../features/board/PhoneBoard';
import { TabletBoard } from '../features/board/TabletBoard';
import { useBoard } from '../features/board/useBoard';
import { useScreenAwake } from '../hooks/useScreenAwake';
import { TABLET_MIN_WIDTH_DP } from '../theme';

export function LiveBoardScreen(): ReactElement {
  const board = useBoard();
  const isTablet = useWindowDimensions().width >= TABLET_MIN_WIDTH_DP;
  useScreenAwake();

  return isTablet ? <TabletBoard board={board} /> : <PhoneBoard board={board} />;
}
