import {files} from './files';

export const clipboard = {
  copyText: text => navigator.clipboard.writeText(text),
};

async function shareFile({path, fileName}) {
  const link = document.createElement('a');
  link.href = await files.getFileUri(path);
  link.download = fileName;
  link.click();
}

/** Copies `text` in a browser that has no share sheet. */
async function shareText(text) {
  try {
    await (navigator.share
      ? navigator.share({text})
      : clipboard.copyText(text));
  } catch (error) {
    if (error.name !== 'AbortError') {
      throw error;
    }
  }
}

export const sharing = {shareFile, shareText};
