import { useState, type ReactElement } from 'react';

import { Button, TextField } from '../../components/ui';
import { useUser } from '../../hooks/session/useSession';
import { useUpdateDisplayName } from '../../hooks/session/useUpdateDisplayName';
import { getErrorText } from '../../lib/errorText';
import { inputLimits } from '../../services/api/inputLimits';

type Props = { submitLabel: string; onSaved?: () => void };

export function DisplayNameForm({ submitLabel, onSaved }: Props): ReactElement {
  const [text, setText] = useState(useUser().displayName ?? '');
  const [errorText, setErrorText] = useState<string | null>(null);
  const update = useUpdateDisplayName();

  function submitName(): void {
    if (update.isPending) return;
    const displayName = text.trim();
    if (!displayName) return setErrorText('Enter a name or call sign.');
    setErrorText(null);
    update.mutate(displayName, {
      onSuccess: () => onSaved?.(),
      onError: (error) => setErrorText(getErrorText(error)),
    });
  }

  return (
    <>
      <TextField
        label="Name or call sign"
        icon="person-outline"
        placeholder="Post 12, Ambulance 1…"
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={inputLimits.UserUpdate.displayName.maxLength}
        value={text}
        error={errorText}
        onChangeText={(value) => {
          setText(value);
          setErrorText(null);
        }}
        onSubmitEditing={submitName}
      />
      <Button label={submitLabel} isPending={update.isPending} onPress={submitName} />
    </>
  );
}
