import {useCallback, useState} from 'react';

/**
 * Returns `[editor, openEditor]`. `openEditor(Modal, props)` has a stable identity. A page renders `editor`
 * at its root, so the input survives when the row that opened it disappears.
 */
export function useEditor() {
  const [editor, setEditor] = useState(null);
  const openEditor = useCallback(
    (Modal, props) =>
      setEditor(<Modal {...props} onClose={() => setEditor(null)} />),
    [],
  );
  return [editor, openEditor];
}
