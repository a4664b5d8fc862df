// Flattens a document model into the rows of a virtualized list.
import {BLANK_VALUE} from '@smetka/domain/documents/model';
import {joinDetails} from '@smetka/domain/text';
import {buildPhotoRows} from '../photos/photoRows.js';

/**
 * @typedef {object} ModelRow
 * @property {'title' | 'heading' | 'paragraph' | 'field' | 'section' | 'line' | 'total' | 'photos'} type
 * @property {string} [text]
 * @property {string} [label] Above `text`.
 * @property {string} [caption] Below `text`.
 * @property {string} [value] Beside `text`.
 * @property {object[]} [photos] Items of the photo block.
 */

function listSectionRows({title, subtotal, rows}) {
  return [
    ...(title ? [{type: 'section', text: title, value: subtotal}] : []),
    ...rows.map(({number, cells, caption}) => ({
      type: 'line',
      text: `${number}. ${cells[0]}`,
      caption,
      value: cells[cells.length - 1],
    })),
  ];
}

const buildFieldRow = ({label, value, details}) => ({
  type: 'field',
  label,
  text: value,
  caption: details.join('\n'),
});

const buildPairRow = ({label, value}) => ({type: 'field', label, value});

const ROW_BUILDERS_BY_BLOCK_TYPE = {
  heading: ({text}) => [{type: 'heading', text}],
  paragraph: ({text}) => [{type: 'paragraph', text}],
  fields: ({items}) =>
    items.map(
      items.some(({details}) => details.length > 0)
        ? buildFieldRow
        : buildPairRow,
    ),
  table: ({sections}) => sections.flatMap(listSectionRows),
  totals: ({rows, note}) => [
    ...rows.map(({label, value, isPrimary}) => ({
      type: isPrimary ? 'total' : 'paragraph',
      text: label,
      value,
    })),
    ...(note ? [{type: 'paragraph', caption: note}] : []),
  ],
  payment: ({title, details}) => [
    {type: 'heading', text: title},
    ...details.map(buildPairRow),
  ],
  checklist: ({items}, t) =>
    items.map(({text, isDone}) => ({
      type: 'line',
      text,
      value: isDone ? t('common.done') : '',
    })),
  photos: ({items}, t) => [
    {
      type: 'paragraph',
      text: t('documents.preview.photoCount', {photoCount: items.length}),
    },
    ...buildPhotoRows(items),
  ],
  signatures: ({items}) =>
    items.map(({label, name}) =>
      buildFieldRow({label, value: BLANK_VALUE, details: [name]}),
    ),
};

/** @returns {ModelRow[]} */
export function listModelRows({issuer, title, subtitle, blocks}, t) {
  return [
    {
      type: 'title',
      label: joinDetails([issuer.name, issuer.phone]),
      text: title,
      caption: subtitle,
    },
    ...blocks.flatMap(block =>
      ROW_BUILDERS_BY_BLOCK_TYPE[block.type](block, t),
    ),
  ];
}
