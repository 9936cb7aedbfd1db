import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { LocationPermissionState, PermissionState } from '../../src/services/device';
import type { SimulatedPhone } from '../browser/simulatedPhone';
import { Choice } from './Choice';

const PERMISSION_OPTIONS: [PermissionState, string][] = [
  ['undetermined', 'Ask'],
  ['granted', 'Allow'],
  ['denied', 'Deny'],
];

type ConditionSectionsProps = { phone: SimulatedPhone };

export function ConditionSections({ phone }: ConditionSectionsProps): ReactElement {
  const { hasSignal, permissions, promptAnswer } = useStore(phone.state);
  const isLocked = useStore(phone.activity, (activity) => activity.isLocked);
  return (
    <>
      <fieldset>
        <legend>Phone</legend>
        <Choice
          label="Signal"
          options={[
            [true, 'On'],
            [false, 'Off'],
          ]}
          value={hasSignal}
          onChange={(value) => phone.state.setState({ hasSignal: value })}
        />
        <Choice
          label="Screen"
          options={[
            [false, 'On'],
            [true, 'Locked'],
          ]}
          value={isLocked}
          onChange={phone.setLocked}
        />
      </fieldset>
      <fieldset>
        <legend>Permissions</legend>
        <Choice<LocationPermissionState>
          label="Location"
          options={[...PERMISSION_OPTIONS, ['approximate', 'Approx.']]}
          value={permissions.location}
          onChange={(location) => phone.changePermissions({ location })}
        />
        <Choice
          label="Camera"
          options={PERMISSION_OPTIONS}
          value={permissions.camera}
          onChange={(camera) => phone.changePermissions({ camera })}
        />
        <Choice
          label="Notifications"
          options={PERMISSION_OPTIONS}
          value={permissions.notifications}
          onChange={(notifications) => phone.changePermissions({ notifications })}
        />
        <Choice<typeof promptAnswer>
          label="When asked"
          options={[
            ['granted', 'Allow'],
            ['denied', 'Deny'],
          ]}
          value={promptAnswer}
          onChange={(value) => phone.state.setState({ promptAnswer: value })}
        />
      </fieldset>
    </>
  );
}
