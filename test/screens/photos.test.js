import {DomainError} from '@smetka/domain/errors';
import {screen} from '@testing-library/react-native';
import {renderOrder} from '../support/orderCard';
import {
  pressButton,
  pressLabel,
  pressRole,
  pressText,
} from '../support/userActions';

/** Opens a new order with one uploaded, cached photo for each of `tags`. */
function renderPhotos({tags = [], account, section = 'photos'} = {}) {
  const accountId = crypto.randomUUID();
  const photos = tags.map(tag => ({
    id: crypto.randomUUID(),
    tag,
    storage_path: 'stored.jpg',
    taken_at: '2026-01-18T06:41:00.000Z',
  }));
  return renderOrder({
    account: {id: accountId, ...account},
    order: {status: 'new'},
    photos,
    section,
    responses: {'POST /auth/refresh': {data: {session_token: 'token'}}},
    prepareAdapters: ({files}) =>
      photos.forEach(({id}) =>
        files.writeTextFile(`${accountId}/photos/${id}.jpg`, 'image'),
      ),
  });
}

test('the camera adds a photo from another section and shows it', async () => {
  const {adapters} = await renderPhotos({section: 'receipts'});
  adapters.pickers.enqueueFile('wall.jpg');

  await pressLabel('Take a photo');

  expect(
    screen.getByLabelText(
      /^“Before” photo.*Visible to the client. Sent when connected$/,
    ),
  ).toBeOnTheScreen();
});

test('a new photo takes the tag of the filter', async () => {
  const {adapters, readOutbox} = await renderPhotos({tags: ['before']});
  adapters.pickers.enqueueFile('crack.jpg');

  await pressButton('Dispute');
  await pressText('Gallery');

  expect(await readOutbox()).toMatchObject([{payload: {tag: 'dispute'}}]);
  expect(screen.queryByLabelText(/^“Before” photo/)).toBeNull();
});

test('the message about a new photo changes its tag', async () => {
  const {adapters, readOutbox} = await renderPhotos();
  adapters.pickers.enqueueFile('crack.jpg');

  await pressText('Gallery');
  await pressText('Change');
  await pressText('Dispute');

  await screen.findByLabelText(/^“Dispute” photo/);
  expect((await readOutbox())[1].payload.is_client_visible).toBe(false);
});

test('Pro adds an 11th photo', async () => {
  const {adapters, readOutbox} = await renderPhotos({
    account: {plan: 'pro'},
    tags: Array(10).fill('before'),
  });
  adapters.pickers.enqueueFile('wall.jpg');

  await pressLabel('Take a photo');

  expect(await readOutbox()).toHaveLength(1);
});

test('a denied camera permission offers the settings', async () => {
  const {adapters} = await renderPhotos();
  jest
    .spyOn(adapters.pickers, 'takePhoto')
    .mockRejectedValue(new DomainError('permission_denied', 'Blocked'));

  await pressLabel('Take a photo');
  expect(screen.getByText('No access to the camera')).toBeOnTheScreen();
  await pressText('Open settings');

  expect(adapters.links.settingsOpenCount).toBe(1);
});

describe('viewer', () => {
  test('keeps a retagged photo open under a filter', async () => {
    await renderPhotos({tags: ['before']});
    await pressButton(/^Before/);
    await pressLabel(/^“Before” photo/);

    await pressRole('radio', 'Detail');

    expect(screen.getByRole('radio', {name: 'Detail'})).toBeChecked();
  });

  test('hides a photo from the client', async () => {
    const {readOutbox} = await renderPhotos({tags: ['after']});
    await pressLabel(/^“After” photo/);

    await pressText('Show to the client');

    expect(await readOutbox()).toMatchObject([
      {payload: {is_client_visible: false}},
    ]);
  });

  test('shares the server copy under a readable name', async () => {
    const {files, sharing} = (await renderPhotos({tags: ['after']})).adapters;
    jest.spyOn(files, 'downloadFile').mockImplementation(async ({path}) => {
      await files.writeTextFile(path, 'server copy');
      return {status: 200, headers: {}, body: null};
    });
    await pressLabel(/^“After” photo/);

    await pressLabel('Share');

    const [{fileName, path}] = sharing.sharedFiles;
    expect(fileName).toBe('After 2026-01-18 09-41.jpg');
    expect(await files.readTextFile(path)).toBe('server copy');
  });

  test('does not share the local file when the download fails', async () => {
    const {files, sharing} = (await renderPhotos({tags: ['after']})).adapters;
    jest.spyOn(files, 'downloadFile').mockRejectedValue(new Error('Offline'));
    await pressLabel(/^“After” photo/);

    await pressLabel('Share');

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(sharing.sharedFiles).toEqual([]);
  });

  test('does not share a photo before its upload', async () => {
    const {pickers, sharing} = (await renderPhotos()).adapters;
    pickers.enqueueFile('wall.jpg');
    await pressText('Gallery');
    await pressLabel(/^“Before” photo/);

    await pressLabel('Share');

    expect(
      screen.getByText('The device that took this photo has not sent it yet'),
    ).toBeOnTheScreen();
    expect(sharing.sharedFiles).toEqual([]);
  });

  test('opens the next photo after a deletion', async () => {
    await renderPhotos({tags: ['before', 'after']});
    await pressLabel(/^“After” photo/);

    await pressLabel('Delete photo');
    await pressText('Delete');

    expect(screen.getByRole('radio', {name: 'Before'})).toBeChecked();
  });

  test('closes after the last photo is deleted', async () => {
    await renderPhotos({tags: ['after']});
    await pressLabel(/^“After” photo/);

    await pressLabel('Delete photo');
    await pressText('Delete');

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });
});
