// Faults for the next /sync request of a TestDevice.

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise(resolve => {
    deferred.resolve = resolve;
  });
  return deferred;
}

/** Starts a sync, and resolves once the server has answered. The device gets the response on `deliverResponse`. */
export async function holdResponse(device) {
  const arrival = createDeferred();
  const delivery = createDeferred();
  device.syncInterceptors.push(async (request, sendRequest) => {
    const response = await sendRequest(request);
    arrival.resolve();
    await delivery.promise;
    return response;
  });
  const cycle = device.runSync();
  await arrival.promise;
  return function deliverResponse() {
    delivery.resolve();
    return cycle;
  };
}

/** Runs a sync whose request times out, and leaves the device offline. The server gets the request on `deliverRequest`. */
export async function timeOutRequest(device) {
  let deliverRequest;
  device.syncInterceptors.push((request, sendRequest) => {
    deliverRequest = () => sendRequest(request);
    device.isOnline = false;
    throw new Error('The request timed out');
  });
  await device.runSync();
  return deliverRequest;
}
