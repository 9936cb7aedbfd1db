import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../context/ServicesContext';
import type { Stage } from '../../services/api/types';
import { getReportContext } from '../../services/reportQueue/reportContext';
import { useOpenEvent } from '../events/useOpenEvent';
import { useUser } from '../session/useSession';

/** Returns the Report button's handler: it captures position and time, then opens the form. */
export function useStartReport(stage: Stage): () => void {
  const navigation = useNavigation();
  const { device, reportDrafts } = useServices();
  const event = useOpenEvent();
  const userId = useUser().id;

  return () => {
    // The first tap of a double tap has already opened the form.
    if (!navigation.isFocused()) return;
    const draftId = reportDrafts.start({ ...getReportContext(event, stage), userId, stage });
    device.alertPlayer.confirmTap();
    navigation.navigate('QuickReport', { draftId });
  };
}
