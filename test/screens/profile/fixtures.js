export const SESSION_RESPONSES = {
  'POST /auth/refresh': {data: {session_token: 'token'}},
};

let lastSequence = 0;

/** Returns a stored outbox entry, which is failed when it has a `rejectionCode`. */
export function buildEntry(
  table,
  op,
  fields,
  {groupId = null, rejectionCode} = {},
) {
  return {
    id: crypto.randomUUID(),
    sequence: ++lastSequence,
    table,
    op,
    payload: {
      id: crypto.randomUUID(),
      updated_at: '2027-01-18T07:00:00.000Z',
      ...fields,
    },
    group_id: groupId,
    rejection: rejectionCode ? {code: rejectionCode, message: ''} : null,
  };
}
