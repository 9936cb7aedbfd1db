import type { StageTarget } from '../../hooks/stages/useSaveStage';
import { inputLimits } from '../../services/api/inputLimits';
import type { Stage } from '../../services/api/types';

const MAX_NAME_LENGTH = inputLimits.StageCreate.name.maxLength;

/** The app shows the number beside the name, so a name does not repeat "SS2/4" or "ES 4 -". */
const STAGE_CODE_PREFIX = /^(SS|ES)\s?\d+(\/\d+)*[\s:.–-]+(?=[^\s:.–-])/i;

export type StageFormValues = { number: string; name: string };

function getNextUnusedNumber(stages: Stage[], previousNumber: number): number {
  const usedNumbers = new Set(stages.map(({ number }) => number));
  let number = previousNumber + 1;
  while (usedNumbers.has(number)) number += 1;
  return number;
}

/** "Wanne" and "Wanne 1" give "Wanne 2", or the first higher run that no stage is named after. */
function getNextRunName(stages: Stage[], name: string): string {
  const baseName = name.replace(/ \d$/, '');
  const usedNames = new Set(stages.map((stage) => stage.name));
  let runNumber = 2;
  while (usedNames.has(`${baseName} ${runNumber}`)) runNumber += 1;
  return `${baseName} ${runNumber}`.slice(0, MAX_NAME_LENGTH);
}

export function getStageDefaults(target: StageTarget, stages: Stage[]): StageFormValues {
  if (target.kind === 'add') return { number: String(getNextUnusedNumber(stages, 0)), name: '' };
  const { number, name } = target.stage;
  if (target.kind === 'edit') return { number: String(number), name };
  return {
    number: String(getNextUnusedNumber(stages, number)),
    name: getNextRunName(stages, name),
  };
}

export function suggestStageName(routeName: string | null, fileName: string): string {
  const name = routeName ?? fileName.replace(/\.gpx$/i, '').replace(/_/g, ' ');
  return name.replace(STAGE_CODE_PREFIX, '').slice(0, MAX_NAME_LENGTH);
}
