import { type ReactElement, useState } from 'react';

import { CameraPermissionRequest } from '../features/camera/CameraPermissionRequest';
import { PhotoReview } from '../features/camera/PhotoReview';
import { Viewfinder } from '../features/camera/Viewfinder';
import { usePermissions } from '../hooks/device/usePermissions';
import { useCloseScreen } from '../hooks/useCloseScreen';
import type { StackScreenProps } from '../navigation/routes';

export function CameraScreen({ route }: StackScreenProps<'Camera'>): ReactElement {
  const closeScreen = useCloseScreen();
  const isAllowed = usePermissions().camera === 'granted';
  const [temporaryUri, setTemporaryUri] = useState<string | null>(null);

  if (temporaryUri) {
    return (
      <PhotoReview
        temporaryUri={temporaryUri}
        target={route.params}
        onRetake={() => setTemporaryUri(null)}
        onClose={closeScreen}
      />
    );
  }
  if (!isAllowed) return <CameraPermissionRequest onClose={closeScreen} />;
  return <Viewfinder onCapture={setTemporaryUri} onClose={closeScreen} />;
}
