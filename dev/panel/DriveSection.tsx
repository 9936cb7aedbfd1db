import type { ReactElement } from 'react';

import type { SimulatedPhone } from '../browser/simulatedPhone';
import { Choice } from './Choice';
import { type GpsQuality, usePhoneDrive } from './usePhoneDrive';

type DriveSectionProps = { phone: SimulatedPhone };

export function DriveSection({ phone }: DriveSectionProps): ReactElement {
  const { distanceM, speedMps, gpsQuality, routeLengthM, updateDrive } = usePhoneDrive(phone);
  return (
    <fieldset disabled={routeLengthM === null}>
      <legend>{routeLengthM === null ? 'Position (open a stage first)' : 'Position'}</legend>
      <div className="row">
        <span>km {(distanceM / 1000).toFixed(1)}</span>
        <input
          type="range"
          aria-label="Distance from the start"
          max={routeLengthM ?? 0}
          step={50}
          value={distanceM}
          onChange={({ target }) => updateDrive({ distanceM: target.valueAsNumber })}
        />
      </div>
      <Choice
        label="Drive"
        options={[
          [0, 'Stand'],
          [15, '54 km/h'],
          [35, '126 km/h'],
        ]}
        value={speedMps}
        onChange={(value) => updateDrive({ speedMps: value })}
      />
      <Choice<GpsQuality>
        label="GPS"
        options={[
          ['good', 'Good'],
          ['poor', 'Poor'],
          ['none', 'No fix'],
        ]}
        value={gpsQuality}
        onChange={(value) => updateDrive({ gpsQuality: value })}
      />
    </fieldset>
  );
}
