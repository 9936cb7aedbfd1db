import { useEffect } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { useServices } from '../../context/ServicesContext';
import type { DraftFields, ReportDraft } from '../../services/reportDrafts/types';

type DraftForm = { control: Control<DraftFields>; sendReport: () => void };

/** A form that writes every change to the stored draft, and calls `onClose` after Send. */
export function useDraftForm({ id, fields }: ReportDraft, onClose: () => void): DraftForm {
  const { device, reportDrafts } = useServices();
  const { control, handleSubmit, subscribe } = useForm({ defaultValues: fields });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => reportDrafts.setFields(id, { ...values }),
      }),
    [id, reportDrafts, subscribe],
  );

  const sendReport = handleSubmit(() => {
    reportDrafts.send(id);
    device.alertPlayer.confirmTap();
    onClose();
  });
  return { control, sendReport };
}
