import type { ReactElement } from 'react';

import { IconButton } from '../../components/ui';
import { colors } from '../../theme';
import type { StageCamera } from './useStageCamera';

const APPEARANCES = {
  followUser: { icon: 'locate', label: 'Follow my position' },
  fitRoutes: { icon: 'scan-outline', label: 'Show the whole stage' },
} as const;

export function RecenterButton({ nextMode, setMode }: StageCamera): ReactElement | null {
  return (
    nextMode && (
      <IconButton
        {...APPEARANCES[nextMode]}
        variant="floating"
        color={colors.accent}
        onPress={() => setMode(nextMode)}
      />
    )
  );
}
