import { type ReactElement, useState } from 'react';

import {
  Banner,
  Button,
  ButtonRow,
  ConfirmationSheet,
  ErrorText,
  Sheet,
} from '../../components/ui';
import { ROLE_LABELS } from '../../helpers/labels';
import { useUpdateMember } from '../../hooks/crew/useCrewActions';
import { useUser } from '../../hooks/session/useSession';
import { getErrorText } from '../../lib/errorText';
import type { Member, MemberUpdate } from '../../services/api/types';
import { getMemberName } from './members';
import { RolePicker } from './RolePicker';

type Props = { member: Member; isLastHq: boolean; onClose: () => void };

export function MemberSheet({ member, isLastHq, onClose }: Props): ReactElement {
  const isCurrentUser = useUser().id === member.userId;
  const { error, isPending, mutate, reset } = useUpdateMember(member.userId);
  const [role, setRole] = useState(member.role);
  const [confirmation, setConfirmation] = useState<'revocation' | 'ownDemotion' | null>(null);
  const name = getMemberName(member);
  const errorText = error && getErrorText(error);
  const sheetProps = { isVisible: true, title: name, subtitle: member.email, onClose };
  const confirmationProps = { isVisible: true, isDestructive: true, isPending, error: errorText };

  const saveMember = (changes: MemberUpdate): void => mutate(changes, { onSuccess: onClose });

  function changeConfirmation(nextConfirmation: typeof confirmation): void {
    reset();
    setConfirmation(nextConfirmation);
  }

  function saveRole(): void {
    if (role === member.role) onClose();
    else if (isCurrentUser) changeConfirmation('ownDemotion');
    else saveMember({ role });
  }

  if (confirmation === 'revocation') {
    return (
      <ConfirmationSheet
        {...confirmationProps}
        title={isCurrentUser ? 'Revoke your own access?' : `Revoke access for ${name}?`}
        message={
          isCurrentUser
            ? 'You leave the event at once. Only another HQ can let you back in.'
            : 'They can no longer report or get alerts. Their reports stay, and you can reinstate them.'
        }
        confirmLabel="Revoke access"
        onConfirm={() => saveMember({ active: false })}
        onClose={() => changeConfirmation(null)}
      />
    );
  }
  if (confirmation === 'ownDemotion') {
    return (
      <ConfirmationSheet
        {...confirmationProps}
        title="Stop being HQ?"
        message={`As ${ROLE_LABELS[role]} you can’t resolve incidents or manage stages and crew. Only another HQ can change it back.`}
        confirmLabel="Change my role"
        onConfirm={() => saveMember({ role })}
        onClose={() => changeConfirmation(null)}
      />
    );
  }
  if (isLastHq) {
    return (
      <Sheet {...sheetProps}>
        <Banner
          tone="info"
          title="You’re the only HQ"
          message="An event needs at least one. Make someone else HQ before you change your role or leave."
        />
      </Sheet>
    );
  }

  const actions = member.active ? (
    <ButtonRow>
      <Button
        label="Revoke"
        variant="dangerTint"
        onPress={() => changeConfirmation('revocation')}
      />
      <Button label="Save role" isPending={isPending} onPress={saveRole} />
    </ButtonRow>
  ) : (
    <Button
      label={`Reinstate as ${ROLE_LABELS[role]}`}
      isPending={isPending}
      onPress={() => saveMember({ active: true, role })}
    />
  );

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <ErrorText message={errorText} />
          {actions}
        </>
      }
    >
      <RolePicker value={role} onChange={setRole} />
    </Sheet>
  );
}
