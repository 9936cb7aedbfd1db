import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, PanelHeader } from '../components/ui';
import { formatIncidentPosition } from '../features/incidents/incidentDetailState';
import { IncidentPhoto } from '../features/incidents/IncidentPhoto';
import { ZoomableFrame } from '../features/incidents/ZoomableFrame';
import { formatIncidentTitle } from '../helpers/labels';
import { useIncident } from '../hooks/incidents/useIncident';
import { useStage } from '../hooks/stages/useStages';
import { useCloseScreen } from '../hooks/useCloseScreen';
import type { StackScreenProps } from '../navigation/routes';
import { colors } from '../theme';

export function IncidentPhotoScreen({ route }: StackScreenProps<'IncidentPhoto'>): ReactElement {
  const closeScreen = useCloseScreen();
  const { incident } = useIncident(route.params.incidentId);
  const stage = useStage(incident?.stageId);

  return (
    <View style={styles.screen}>
      {incident?.photoKey && (
        <IncidentPhoto
          key={incident.photoKey}
          incidentId={incident.id}
          photoKey={incident.photoKey}
          contentFit="contain"
          renderFrame={(image) => <ZoomableFrame>{image}</ZoomableFrame>}
        />
      )}
      <PanelHeader
        isCompact
        title={incident ? formatIncidentTitle(incident) : 'Photo'}
        subtitle={incident && formatIncidentPosition(incident, stage)}
        trailing={
          <IconButton
            icon="close"
            label="Close the photo"
            variant="onPanel"
            onPress={closeScreen}
          />
        }
        style={styles.header}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.panel },
  header: { position: 'absolute', top: 0, right: 0, left: 0 },
});
