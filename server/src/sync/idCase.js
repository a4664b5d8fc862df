// A UUID is case-insensitive on input. PostgreSQL returns it in lower case, and sync compares ids as text.

const PAYLOAD_ID_FIELDS = ['id', 'client_id', 'order_id', 'price_item_id'];

function normalizeEntryIds(entry) {
  const payload = {...entry.payload};
  for (const field of PAYLOAD_ID_FIELDS) {
    if (typeof payload[field] === 'string') {
      payload[field] = payload[field].toLowerCase();
    }
  }
  return {...entry, id: entry.id.toLowerCase(), payload};
}

/** Returns the sync `request` with its ids in lower case. */
export function normalizeRequestIds(request) {
  return {
    ...request,
    expected_account_id: request.expected_account_id?.toLowerCase(),
    entries: request.entries.map(normalizeEntryIds),
  };
}

/** Returns the sync `response` with each entry id spelled as in `entries`, so the sender can match them. */
export function restoreEntryIds(response, entries) {
  const sentIds = new Map(entries.map(({id}) => [id.toLowerCase(), id]));
  return {
    ...response,
    acknowledged_ids: response.acknowledged_ids.map(id => sentIds.get(id)),
    rejections: response.rejections.map(rejection => ({
      ...rejection,
      id: sentIds.get(rejection.id),
    })),
  };
}
