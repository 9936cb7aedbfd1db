import { useState, type ReactElement } from 'react';

import { Row, RowGroup, Section, Text, ToggleRow } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { usePreferences } from '../../hooks/device/usePreferences';
import { useOptionalOpenEvent } from '../../hooks/events/useOpenEvent';

export function AlertSettings(): ReactElement {
  const event = useOptionalOpenEvent();
  const { alerter } = useServices();
  const { isSoundEnabled, setPreferences } = usePreferences();
  const [hasTested, setHasTested] = useState(false);
  const testAdvice = isSoundEnabled
    ? 'Too quiet? Turn up the media volume.'
    : 'Sound is off, so it only vibrates.';

  function testAlert(): void {
    alerter.raiseAlert({ kind: 'hazard', title: 'Test alert', body: 'This is only a test.' });
    setHasTested(true);
  }

  return (
    <Section title="Alerts">
      <RowGroup>
        {event && (
          <Row
            icon="radio-outline"
            title="Alert radius"
            subtitle="Set by HQ"
            trailing={<Text isBold isTabular>{`${event.alertRadiusM} m`}</Text>}
          />
        )}
        <ToggleRow
          icon={isSoundEnabled ? 'volume-high-outline' : 'volume-mute-outline'}
          title="Sound"
          subtitle={
            isSoundEnabled
              ? 'Plays on silent too while the app is on screen'
              : 'Alerts only vibrate'
          }
          value={isSoundEnabled}
          onValueChange={(value) => setPreferences({ isSoundEnabled: value })}
        />
        <Row
          icon="play-outline"
          title="Test the alert"
          subtitle={hasTested ? testAdvice : undefined}
          onPress={testAlert}
        />
      </RowGroup>
    </Section>
  );
}
