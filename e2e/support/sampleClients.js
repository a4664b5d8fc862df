/** Stores Dmitry Orlov with three orders that total 45 000 ₽, one of them archived, and a cancelled fourth. Returns his id. */
export async function createRegularClient(account) {
  const {clientId} = await account.createOrder({
    client: {name: 'Dmitry Orlov', phone: '+79005550121', tags: ['regular']},
    order: {title: 'Kitchen', status: 'in_progress'},
    work_lines: [{price_kopecks: 20_000_00}],
  });
  for (const [order, kopecks] of [
    [{title: 'Balcony', status: 'completed'}, 15_000_00],
    [{title: 'Hallway', status: 'completed', archived: true}, 10_000_00],
  ]) {
    await account.createOrder({
      order: {...order, client_id: clientId},
      work_lines: [{price_kopecks: kopecks}],
      receipts: [{amount_kopecks: kopecks}],
    });
  }
  await account.createOrder({
    order: {title: 'Fence', status: 'cancelled', client_id: clientId},
    work_lines: [{price_kopecks: 7_000_00}],
  });
  return clientId;
}
