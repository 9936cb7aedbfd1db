import type { ReactElement } from 'react';

import { ErrorText, Icon, Row, RowGroup, Section } from '../../components/ui';
import { useOpenCrewGuide } from '../../hooks/device/useOpenCrewGuide';
import { colors } from '../../theme';
import { PermissionRow } from './PermissionRow';
import { QueuedReportsRow } from './QueuedReportsRow';

export function PhoneSettings(): ReactElement {
  const crewGuide = useOpenCrewGuide();

  return (
    <Section title="This phone">
      <RowGroup>
        <PermissionRow name="location" />
        <PermissionRow name="notifications" />
        <PermissionRow name="camera" />
        <QueuedReportsRow />
        <Row
          role="link"
          icon="help-circle-outline"
          title="Help"
          trailing={<Icon name="open-outline" color={colors.textSecondary} />}
          onPress={() => crewGuide.mutate()}
        />
      </RowGroup>
      {crewGuide.isError && <ErrorText message="Can’t open a browser on this phone." />}
    </Section>
  );
}
