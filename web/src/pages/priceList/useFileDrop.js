import {useWindowEvent} from '@mantine/hooks';
import {useState} from 'react';
import {createPickedFile} from '../../adapters/pickers';

/** Calls `onDrop(pickedFile)` for a file dropped anywhere in the window. Returns whether a drag is over it. */
export function useFileDrop(onDrop) {
  const [isDragging, setIsDragging] = useState(false);
  useWindowEvent('dragover', event => {
    event.preventDefault();
    setIsDragging(true);
  });
  useWindowEvent('dragleave', () => setIsDragging(false));
  useWindowEvent('drop', event => {
    event.preventDefault();
    setIsDragging(false);
    const [file] = event.dataTransfer.files;
    if (file) {
      onDrop(createPickedFile(file));
    }
  });
  return isDragging;
}
