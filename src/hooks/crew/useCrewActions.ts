import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { queryKeys } from '../../lib/queryKeys';
import { unwrap } from '../../services/api/client';
import type { Invite, InviteCreate, Member, MemberUpdate } from '../../services/api/types';
import { useOpenEvent } from '../events/useOpenEvent';
import { useUser } from '../session/useSession';
import type { Crew } from './useCrew';

function useCrewMutation<Result, Variables>(
  sendChange: (variables: Variables) => Promise<Result>,
  reduceCrew: (crew: Crew, result: Result) => Crew,
): UseMutationResult<Result, Error, Variables> {
  const { queryClient } = useServices();
  const queryKey = queryKeys.crew(useOpenEvent().id);

  return useMutation({
    mutationFn: sendChange,
    async onSuccess(result) {
      // A poll that began before the change would overwrite it.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Crew>(queryKey, (crew) => crew && reduceCrew(crew, result));
    },
    // The change may have been stored without a response, or another HQ's change preceded it.
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });
}

function removeInvite(invites: Invite[], code: string): Invite[] {
  return invites.filter((invite) => invite.code !== code);
}

export function useCreateInvite(): UseMutationResult<Invite, Error, InviteCreate> {
  const { api } = useServices();
  const params = { path: { eventId: useOpenEvent().id } };
  return useCrewMutation(
    (body: InviteCreate) => unwrap(api.POST('/events/{eventId}/invites', { params, body })),
    (crew, invite) => ({ ...crew, invites: [invite, ...removeInvite(crew.invites, invite.code)] }),
  );
}

export function useRevokeInvite(code: string): UseMutationResult<unknown, Error, void> {
  const { api } = useServices();
  return useCrewMutation<unknown, void>(
    () => unwrap(api.DELETE('/invites/{code}', { params: { path: { code } } })),
    (crew) => ({ ...crew, invites: removeInvite(crew.invites, code) }),
  );
}

export function useUpdateMember(userId: string): UseMutationResult<Member, Error, MemberUpdate> {
  const { api, connection } = useServices();
  const isCurrentUser = useUser().id === userId;
  const params = { path: { eventId: useOpenEvent().id, userId } };

  return useCrewMutation(
    async (body: MemberUpdate) => {
      const member = await unwrap(
        api.PATCH('/events/{eventId}/members/{userId}', { params, body }),
      );
      // Without a socket, nothing else reports the user's own new role before the next poll.
      if (isCurrentUser) connection.refresh();
      return member;
    },
    (crew, member) => ({
      ...crew,
      members: crew.members.map((cached) => (cached.userId === userId ? member : cached)),
    }),
  );
}
