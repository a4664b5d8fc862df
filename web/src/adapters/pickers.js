// The browser's file chooser.

// The server cannot decode HEIC. Safari converts such a photo to one of the accepted types.
export const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

const ACCEPTED_TYPES_BY_KIND = {
  image: ['image/jpeg', 'image/png'],
  spreadsheet: ['.csv', '.tsv', '.txt', '.xlsx'],
};

/** Converts a chosen, dropped or pasted File to the argument of `files.importFile`. */
export function createPickedFile(file) {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    byteCount: file.size,
    blob: file,
  };
}

function chooseFiles(acceptedTypes, inputProperties) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      accept: acceptedTypes.join(','),
      ...inputProperties,
    });
    const handleClose = () => {
      resolve([...input.files].map(createPickedFile));
      input.remove();
    };
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    // Safari on iOS sends no events to a detached input.
    document.body.append(input);
    input.click();
  });
}

export const pickers = {
  takePhoto: () => chooseFiles(PHOTO_MIME_TYPES, {capture: 'environment'}),
  pickPhotos: async ({maxCount}) =>
    (await chooseFiles(PHOTO_MIME_TYPES, {multiple: maxCount > 1})).slice(
      0,
      maxCount,
    ),
  pickFile: async ({kind}) =>
    (await chooseFiles(ACCEPTED_TYPES_BY_KIND[kind]))[0] ?? null,
};
