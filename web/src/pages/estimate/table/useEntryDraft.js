import {labelSchema} from '@smetka/core/forms/fieldSchemas';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {isEqualValue} from '@smetka/domain/collections';
import {useState} from 'react';
import {formatCells, parseCells} from './cells';

const EMPTY_DRAFT = {
  texts: {name: '', qty: '1', unit: '', price_kopecks: ''},
  errorCodes: {},
  priceItem: null,
};

/**
 * The new line that is being typed into `section`. The row clears at once and saves in the background,
 * so typing never waits. A line whose save failed stays in `unsavedLines`.
 */
export function useEntryDraft({actions, section}) {
  const format = useFormat();
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [unsavedLines, setUnsavedLines] = useState([]);
  const {texts, errorCodes, priceItem} = draft;
  const parsed = parseCells(texts);

  /** `addLines` is kept with the line, so that a retry goes to the variant it was typed in. */
  async function saveLine({line, addLines}) {
    if (await addLines([line])) {
      setUnsavedLines(current => [...current, {line, addLines}]);
    }
  }

  function submitLine() {
    if (!parsed.fields || !actions.checkCanAddLines()) {
      setDraft({...draft, errorCodes: parsed.errorCodes});
      return;
    }
    const price_item_id = priceItem?.name === texts.name ? priceItem.id : null;
    setDraft(EMPTY_DRAFT);
    saveLine({
      line: {...parsed.fields, price_item_id, section},
      addLines: actions.addLines,
    });
  }

  /** Returns whether the name ends in a colon and has started a section. */
  function submitSection() {
    const text = texts.name.trim();
    const name =
      text.endsWith(':') && labelSchema.safeParse(text.slice(0, -1)).data;
    if (name) {
      setDraft({...draft, texts: {...texts, name: ''}});
      actions.openAddLines(name);
    }
    return Boolean(name);
  }

  function retryUnsavedLines() {
    setUnsavedLines([]);
    unsavedLines.forEach(saveLine);
  }

  return {
    texts,
    errorCodes,
    fields: parsed.fields,
    invalidField: Object.keys(parsed.errorCodes)[0],
    isDirty: !isEqualValue(texts, EMPTY_DRAFT.texts),
    unsavedNames: unsavedLines.map(({line}) => line.name),
    setText: (field, text) =>
      setDraft({
        ...draft,
        texts: {...texts, [field]: text},
        errorCodes: {...errorCodes, [field]: undefined},
      }),
    pickPriceItem: item =>
      setDraft({
        texts: {...formatCells({...item, qty: 1}, format), qty: texts.qty},
        errorCodes: {},
        priceItem: item,
      }),
    discardDraft: () => setDraft(EMPTY_DRAFT),
    submitLine,
    submitSection,
    retryUnsavedLines,
  };
}
