// Decides what the incoming call screen shows for each client's number.
import {compareValues, groupBy, sortBy} from '../collections.js';
import {ACTIVE_ORDER_STATUSES} from '../enums.js';
import {isActiveOrder} from '../orderStatus.js';

// ACTIVE_ORDER_STATUSES ascends from new to in progress.
function getOrderRank(order) {
  if (isActiveOrder(order)) {
    return 2 + ACTIVE_ORDER_STATUSES.indexOf(order.status);
  }
  return order.status === 'completed' ? 1 : 0;
}

/** Returns the order that a call is most likely about: the furthest along of the active ones, else the latest. */
function findCurrentOrder(orders) {
  return [...orders].sort(
    (left, right) =>
      getOrderRank(right) - getOrderRank(left) ||
      compareValues(right.created_at, left.created_at),
  )[0];
}

/**
 * Returns one label per phone number, for archived clients too. Clients who share a number get one label.
 * @returns {{phone: string, name: string, address: string}[]}
 */
export function planCallerLabels({clients, orders}) {
  const ordersByClientId = groupBy(orders, order => order.client_id);
  const clientsByPhone = groupBy(
    clients.filter(({phone}) => phone),
    ({phone}) => phone,
  );
  const labels = [...clientsByPhone].map(([phone, phoneClients]) => {
    const order = findCurrentOrder(
      phoneClients.flatMap(({id}) => ordersByClientId.get(id) ?? []),
    );
    const client =
      phoneClients.find(({id}) => id === order?.client_id) ?? phoneClients[0];
    return {
      phone,
      name: client.name,
      address: order?.address || client.address,
    };
  });
  return sortBy(labels, ({phone}) => Number(phone));
}
