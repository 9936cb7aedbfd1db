import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorText, Sheet } from '../../components/ui';
import { useCreateInvite } from '../../hooks/crew/useCrewActions';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import { useServerNow } from '../../hooks/useServerNow';
import { getErrorText } from '../../lib/errorText';
import type { Role } from '../../services/api/types';
import { spacing } from '../../theme';
import { DateTimeField } from '../setup/DateTimeField';
import { getDefaultExpiry, getExpiryError } from './invites';
import { RolePicker } from './RolePicker';

type Props = { onCreated: () => void; onClose: () => void };

export function InviteSheet({ onCreated, onClose }: Props): ReactElement {
  const event = useOpenEvent();
  const nowMs = useServerNow();
  const { error, isPending, mutate } = useCreateInvite();
  const { control, handleSubmit } = useForm<{ role: Role; expiresAt: Date }>({
    defaultValues: { role: 'CC', expiresAt: getDefaultExpiry(event, nowMs) },
  });
  const roleField = useController({ control, name: 'role' }).field;
  const { field: expiryField, fieldState: expiryState } = useController({
    control,
    name: 'expiresAt',
    rules: { validate: (expiresAt) => getExpiryError(expiresAt, nowMs) ?? true },
  });
  const expiryProps = {
    value: expiryField.value,
    timezone: event.timezone,
    onChange: expiryField.onChange,
  };

  const submitForm = handleSubmit(({ role, expiresAt }) =>
    mutate({ role, expiresAt: expiresAt.toISOString() }, { onSuccess: onCreated }),
  );

  return (
    <Sheet
      isVisible
      title="New invite"
      subtitle="One code per person."
      onClose={onClose}
      footer={
        <>
          <ErrorText message={expiryState.error?.message ?? (error && getErrorText(error))} />
          <Button label="Create invite" isPending={isPending} onPress={submitForm} />
        </>
      }
    >
      <RolePicker value={roleField.value} onChange={roleField.onChange} />
      <View style={styles.expiry}>
        <DateTimeField
          {...expiryProps}
          label="Expires on"
          mode="date"
          minimumDate={new Date(nowMs)}
          style={styles.date}
        />
        <DateTimeField {...expiryProps} label="At" mode="time" style={styles.time} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  expiry: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  date: { flexGrow: 3, flexBasis: 200 },
  time: { flexGrow: 1, flexBasis: 108 },
});
