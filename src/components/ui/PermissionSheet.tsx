import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

type Explanation = {
  title: string;
  reasons: { icon: IconName; title: string; subtitle: string }[];
};

const EXPLANATIONS = {
  location: {
    title: 'Allow location',
    reasons: [
      {
        icon: 'navigate-outline',
        title: 'Your km on the stage',
        subtitle: 'Each report carries your position, so you don’t have to type it.',
      },
      {
        icon: 'warning-outline',
        title: 'Hazard alerts',
        subtitle: 'They keep working with the screen locked, until you leave the stage.',
      },
      {
        icon: 'lock-closed-outline',
        title: 'No live tracking',
        subtitle: 'HQ gets your position only in a report.',
      },
    ],
  },
  camera: {
    title: 'Allow the camera',
    reasons: [
      {
        icon: 'camera-outline',
        title: 'Show HQ the scene',
        subtitle: 'A photo is optional and never delays your report.',
      },
    ],
  },
  notifications: {
    title: 'Allow notifications',
    reasons: [
      {
        icon: 'notifications-outline',
        title: 'Alerts with the screen locked',
        subtitle: 'While a stage is open, you hear about hazards ahead and calls from HQ.',
      },
    ],
  },
} satisfies Record<string, Explanation>;

type Props = {
  permission: keyof typeof EXPLANATIONS;
  isVisible: boolean;
  /** Shows the system prompt. The caller also hides the sheet. */
  onContinue: () => void;
  onClose: () => void;
};

/** Explains a permission before the system prompt. */
export function PermissionSheet({ permission, onContinue, ...sheetProps }: Props): ReactElement {
  const { title, reasons } = EXPLANATIONS[permission];

  return (
    <Sheet
      {...sheetProps}
      title={title}
      footer={
        <>
          <Button label="Continue" onPress={onContinue} />
          <Button label="Not now" variant="secondary" onPress={sheetProps.onClose} />
        </>
      }
    >
      <View>
        {reasons.map((reason) => (
          <Row key={reason.title} {...reason} isTitleBold />
        ))}
      </View>
    </Sheet>
  );
}
