import type { ReactElement } from 'react';

import { Row, RowGroup, Sheet, StageNumberTile, StageStatusChip } from '../../components/ui';
import { formatLength } from '../../helpers/format';
import { formatStageTitle } from '../../helpers/labels';
import type { Stage } from '../../services/api/types';

type Props = {
  title: string;
  /** The sheet is hidden while this is null. */
  stages: Stage[] | null;
  onSelect: (stage: Stage) => void;
  onClose: () => void;
};

export function StageChoiceSheet({ title, stages, onSelect, onClose }: Props): ReactElement {
  return (
    <Sheet isVisible={stages !== null} title={title} onClose={onClose}>
      <RowGroup>
        {stages?.map((stage) => (
          <Row
            key={stage.id}
            aria-label={formatStageTitle(stage)}
            title={stage.name}
            isTitleBold
            subtitle={formatLength(stage.lengthM)}
            leading={<StageNumberTile number={stage.number} />}
            trailing={<StageStatusChip stage={stage} />}
            onPress={() => {
              onClose();
              onSelect(stage);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
