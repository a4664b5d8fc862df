import {useFormat} from '@smetka/core/hooks/useFormat';
import {sumBy} from '@smetka/domain/collections';
import {
  parsePastedRows,
  proposePasteMapping,
} from '@smetka/domain/estimatePaste';
import {getCellText} from '@smetka/domain/spreadsheet/cells';
import {assignColumn, sampleColumns} from '@smetka/domain/spreadsheet/columns';
import {getWorkLineKopecks} from '@smetka/domain/totals';
import {useMemo, useState} from 'react';

const MAX_SAMPLE_LENGTH = 40;

/** Reads pasted `rows` as work lines of `section`, with a column mapping that the user can correct. */
export function usePastedLines({rows, section, actions, onAdded}) {
  const {formatAmount, language} = useFormat();
  const [{mapping, firstRowIndex}, setLayout] = useState(() =>
    proposePasteMapping(rows),
  );
  const [isSaving, setIsSaving] = useState(false);
  const isMapped = mapping.name !== null && mapping.price !== null;
  const {lines, rowErrors} = useMemo(
    () =>
      isMapped
        ? parsePastedRows(rows, {mapping, firstRowIndex, section, language})
        : {lines: [], rowErrors: []},
    [firstRowIndex, isMapped, language, mapping, rows, section],
  );
  const columnOptions = useMemo(
    () =>
      sampleColumns(rows).map(({index, cells}) => ({
        value: String(index),
        label: `${index + 1} · ${getCellText(cells[0]).slice(0, MAX_SAMPLE_LENGTH)}`,
      })),
    [rows],
  );

  /** `value` is that of an element of `columnOptions`, or '' for no column. */
  const changeColumn = (field, value) =>
    setLayout({
      firstRowIndex,
      mapping: assignColumn(
        mapping,
        field,
        value === '' ? null : Number(value),
      ),
    });

  async function addLines() {
    setIsSaving(true);
    const errorCode = await actions.addLines(lines);
    setIsSaving(false);
    if (!errorCode) {
      onAdded();
    }
  }

  return {
    mapping,
    isMapped,
    columnOptions,
    changeColumn,
    lines,
    rowErrors,
    totalText: formatAmount(sumBy(lines, getWorkLineKopecks)),
    addLines,
    isSaving,
  };
}
