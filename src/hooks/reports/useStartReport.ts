import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../context/ServicesContext';
import type { Stage } from '../../services/api/types';
import { getReportContext } from '../../services/reportQueue/reportContext';
import { useOpenEvent } from '../events/useOpenEvent';
import { useUser } from '../session/useSession';

type StartReport = (stage: Stage, options?: { isRadioCall: boolean }) => void;

/** Returns the Report button's handler: it captures position and time, then opens the form. */
export function useStartReport(): StartReport {
  const navigation = useNavigation();
  const { device, reportDrafts } = useServices();
  const event = useOpenEvent();
  const userId = useUser().id;

  return (stage, { isRadioCall } = { isRadioCall: false }) => {
    // The first tap of a double tap has already opened the form.
    if (!navigation.isFocused()) return;
    const context = getReportContext(event, stage);
    const draftId = reportDrafts.start({ ...context, userId, stage, isRadioCall });
    device.alertPlayer.confirmTap();
    navigation.navigate('QuickReport', { draftId });
  };
}
