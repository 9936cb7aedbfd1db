import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, RowGroup } from '../../components/ui';
import { formatStageCode } from '../../helpers/labels';
import { usePermissions } from '../../hooks/device/usePermissions';
import { usePendingPhoto } from '../../hooks/reports/usePendingPhoto';
import { useUser } from '../../hooks/session/useSession';
import type { Incident, Stage } from '../../services/api/types';
import { radius } from '../../theme';

type Props = { incident: Incident; stage: Stage | undefined };

/** The reporter's photo, from adding it until it arrives, and the way to the stage's map. */
export function IncidentLinks({ incident, stage }: Props): ReactElement | null {
  const navigation = useNavigation();
  const pendingPhoto = usePendingPhoto(incident.id);
  const { camera } = usePermissions();
  const isReporter = useUser().id === incident.reporterId;
  const canAddPhoto = isReporter && !incident.photoKey && !pendingPhoto && camera !== 'denied';
  if (!pendingPhoto && !canAddPhoto && !stage) return null;

  return (
    <RowGroup>
      {pendingPhoto && (
        <Row
          title={pendingPhoto.isFailed ? 'Photo not sent' : 'Photo queued'}
          subtitle={pendingPhoto.isFailed ? 'Retry or discard it' : 'HQ doesn’t have it yet'}
          tone={pendingPhoto.isFailed ? 'danger' : undefined}
          leading={<Image source={pendingPhoto.uri} style={styles.thumbnail} />}
          onPress={() => navigation.navigate('ReportQueue')}
        />
      )}
      {canAddPhoto && (
        <Row
          icon="camera-outline"
          title="Add a photo"
          onPress={() => navigation.navigate('Camera', { incidentId: incident.id })}
        />
      )}
      {stage && (
        <Row
          icon="map-outline"
          title={`Open the ${formatStageCode(stage)} map`}
          onPress={() => navigation.navigate('StageMap', { stageId: stage.id }, { pop: true })}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 40, height: 40, borderRadius: radius.badge },
});
