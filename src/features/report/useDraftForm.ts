import { useEffect, useEffectEvent } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { useServices } from '../../context/ServicesContext';
import type { DraftFields, ReportDraft } from '../../services/reportDrafts/types';

/**
 * Report lies under Send. The form stays this long after the report has left, so that the second
 * half of a double tap cannot start another report.
 */
const CLOSE_DELAY_MS = 300;

type DraftForm = { control: Control<DraftFields>; isSent: boolean; sendReport: () => void };

/** A form that writes every change to the stored draft, and calls `onClose` after Send. */
export function useDraftForm({ id, fields }: ReportDraft, onClose: () => void): DraftForm {
  const { device, reportDrafts } = useServices();
  const { control, formState, handleSubmit, subscribe } = useForm({ defaultValues: fields });
  const isSent = formState.isSubmitSuccessful;
  const closeForm = useEffectEvent(onClose);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => reportDrafts.setFields(id, { ...values }),
      }),
    [id, reportDrafts, subscribe],
  );

  useEffect(() => {
    if (!isSent) return undefined;
    const timer = setTimeout(() => closeForm(), CLOSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSent]);

  const sendReport = handleSubmit(() => {
    reportDrafts.send(id);
    device.alertPlayer.confirmTap();
  });
  return { control, isSent, sendReport };
}
