import {useFormat} from '@smetka/core/hooks/useFormat';
import {useMemo, useState} from 'react';
import {formatCells, parseCells} from './cells';

/**
 * The text typed into cells, until it is saved. The table owns this state, so it persists when a row
 * scrolls out of view. `draftsByLineId[lineId][field]` is `{text, errorCode?, isSaving?}`.
 */
export function useCellDrafts(actions) {
  const format = useFormat();
  const [draftsByLineId, setDraftsByLineId] = useState({});

  const draftActions = useMemo(() => {
    const updateDraft = (lineId, field, getDraft) =>
      setDraftsByLineId(current => {
        const draft = getDraft(current[lineId]?.[field]);
        return {...current, [lineId]: {...current[lineId], [field]: draft}};
      });

    async function saveDraft(line, field, {text}) {
      const {fields, errorCodes} = parseCells({
        ...formatCells(line, format),
        [field]: text,
      });
      if (!fields) {
        updateDraft(line.id, field, () => ({
          text,
          errorCode: Object.values(errorCodes)[0],
        }));
        return;
      }
      const savingDraft = {text, isSaving: true};
      updateDraft(line.id, field, () => savingDraft);
      const errorCode = await actions.updateLine(line, {
        [field]: fields[field],
      });
      const settledDraft = errorCode ? {text, errorCode} : undefined;
      // Text typed during the save is a newer draft, which stays.
      updateDraft(line.id, field, draft =>
        draft === savingDraft ? settledDraft : draft,
      );
    }

    return {
      saveDraft,
      setDraftText: (lineId, field, text) =>
        updateDraft(lineId, field, () => ({text})),
      discardDraft: (lineId, field) =>
        updateDraft(lineId, field, () => undefined),
    };
  }, [actions, format]);

  return {draftsByLineId, draftActions};
}
