// Photo steps for the phone and the web version.

export const getPhotoTiles = page => page.getByTestId('photo-tile');

export async function countUploadedPhotos(account) {
  return (await account.readRecords('photos')).filter(
    photo => photo.storage_path,
  ).length;
}

/** Drags `files` over the web version's photo panel. Returns a function that drops them. */
export async function dragFiles(page, files) {
  const dataTransfer = await page.evaluateHandle(
    items => {
      const transfer = new DataTransfer();
      for (const {name, mimeType, bytes} of items) {
        transfer.items.add(
          new File([new Uint8Array(bytes)], name, {type: mimeType}),
        );
      }
      return transfer;
    },
    files.map(({buffer, ...file}) => ({...file, bytes: [...buffer]})),
  );
  const panel = page.getByTestId('photo-dropzone');
  await panel.dispatchEvent('dragenter', {dataTransfer});
  return () => panel.dispatchEvent('drop', {dataTransfer});
}
