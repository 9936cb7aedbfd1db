import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { PhoneOutput, SimulatedPhone } from '../browser/simulatedPhone';

const VISIBLE_OUTPUT_COUNT = 3;

const KIND_LABELS: Record<PhoneOutput['kind'], string> = {
  sound: 'Sound',
  notification: 'Notification',
  share: 'Shared',
  systemSettings: 'Settings app',
};

type OutputSectionProps = { phone: SimulatedPhone };

export function OutputSection({ phone }: OutputSectionProps): ReactElement {
  const outputs = useStore(phone.activity, (activity) => activity.outputs);
  const latestOutputs = outputs.slice(-VISIBLE_OUTPUT_COUNT).reverse();

  function openNotification(message: NonNullable<PhoneOutput['message']>): void {
    phone.setLocked(false);
    phone.services.notifier.emitMessage(message);
  }

  return (
    <fieldset>
      <legend>Latest output</legend>
      {outputs.length === 0 && <p>Sounds, notifications and shared text appear here.</p>}
      {latestOutputs.map(({ kind, text, message }, index) => (
        <div key={outputs.length - index} className="row">
          <span>{KIND_LABELS[kind]}</span>
          <p>{text}</p>
          {message && <button onClick={() => openNotification(message)}>Open</button>}
        </div>
      ))}
    </fieldset>
  );
}
