import {
  buildLineChanges,
  buildNewVariantChanges,
  buildVariantRemovalChanges,
} from '@smetka/core/estimateChanges';
import {
  getListedLines,
  getListedVariants,
} from '@smetka/core/redux/selectors/estimateSelectors';
import {selectOrderGroup} from '@smetka/core/redux/selectors/recordSelectors';
import {saveChanges} from '@smetka/core/redux/thunks/outboxThunks';
import {appendLines} from '@smetka/domain/estimateLayout';
import {generateVariantNumber} from '@smetka/domain/estimateVariants';
import {expect, test} from 'vitest';
import {
  createSyncedDevices,
  syncDevices,
  useSyncServer,
} from './support/devices.js';

const server = useSyncServer();

function createEditor(device, orderId) {
  const getGroup = () => selectOrderGroup(device.state, orderId);
  const saveBuiltChanges = (buildChanges, ...parameters) =>
    device.dispatch(saveChanges(buildChanges(getGroup(), ...parameters)));
  return {
    addLine: (variant, name) =>
      saveBuiltChanges(buildLineChanges, variant, lines =>
        appendLines(lines, [{name, qty: 1, price_kopecks: 100, section: ''}]),
      ),
    addVariant: options => saveBuiltChanges(buildNewVariantChanges, options),
    generateVariant: () => generateVariantNumber(getGroup()),
    deleteVariant: variant =>
      saveBuiltChanges(buildVariantRemovalChanges, variant),
    setVariantNames: variant_names =>
      device.updateRecord('orders', orderId, {variant_names}),
    listLineNames: () =>
      getListedVariants(getGroup()).map(variant =>
        getListedLines(getGroup(), variant)
          .map(line => line.name)
          .sort(),
      ),
  };
}

/** Returns two offline editors of an order with one line, and a function that syncs both. */
async function createEditors() {
  const {orderId, phone, tablet} = await createSyncedDevices(server, {
    isPro: true,
  });
  const syncAndGoOffline = async () => {
    await syncDevices(phone, tablet, phone);
    await phone.goOffline();
    await tablet.goOffline();
  };
  await createEditor(phone, orderId).addLine(1, 'Tiling');
  await syncAndGoOffline();
  return {
    phone: createEditor(phone, orderId),
    tablet: createEditor(tablet, orderId),
    syncAndGoOffline,
  };
}

test('a variant copied on one device keeps its lines when another device renames a variant', async () => {
  const {phone, tablet, syncAndGoOffline} = await createEditors();
  await phone.addVariant({variant: 2, name: 'Budget', sourceVariant: 1});
  await tablet.setVariantNames({1: 'Standard'});

  await syncAndGoOffline();

  expect(phone.listLineNames()).toEqual([['Tiling'], ['Tiling']]);
  expect(tablet.listLineNames()).toEqual([['Tiling'], ['Tiling']]);
});

test('variants copied on two devices stay separate', async () => {
  const {phone, tablet, syncAndGoOffline} = await createEditors();
  await phone.addVariant({
    variant: phone.generateVariant(),
    name: 'Budget',
    sourceVariant: 1,
  });
  await tablet.addVariant({
    variant: tablet.generateVariant(),
    name: 'Premium',
    sourceVariant: 1,
  });

  await syncAndGoOffline();

  expect(phone.listLineNames()).toEqual([['Tiling'], ['Tiling'], ['Tiling']]);
});

test('a line added to a variant that another device deletes survives', async () => {
  const {phone, tablet, syncAndGoOffline} = await createEditors();
  await phone.addVariant({variant: 2, name: 'Budget', sourceVariant: 1});
  await syncAndGoOffline();
  await tablet.addLine(2, 'Panels');
  await phone.deleteVariant(2);

  await syncAndGoOffline();

  expect(phone.listLineNames()).toEqual([['Tiling'], ['Panels']]);
});
