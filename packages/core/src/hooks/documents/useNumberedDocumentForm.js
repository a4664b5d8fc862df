import {
  buildDocumentRemovalFields,
  buildDocumentSaveFields,
  findDocumentById,
  findNumberedDocument,
  getNextDocumentNumber,
} from '@smetka/domain/documents/numberedDocuments';
import {DomainError} from '@smetka/domain/errors';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {createId, createUpdate} from '../../changes.js';
import {selectOrderGroup} from '../../redux/selectors/recordSelectors.js';
import {getDeleteQuestion} from '../questions.js';
import {useChangesForm} from '../useChangesForm.js';
import {useFeedback} from '../useFeedback.js';
import {useFormat} from '../useFormat.js';
import {useSaveChanges} from '../useSaveChanges.js';
import {getDocumentTitle} from './documentItems.js';
import {describeNumberedDocumentForm} from './numberedDocumentForms.js';

/** @throws {DomainError} `document_deleted` */
function requireDocumentById(order, kind, id) {
  const entry = findDocumentById(order, kind, id);
  if (!entry) {
    throw new DomainError('document_deleted', `The order has no ${kind} ${id}`);
  }
  return entry;
}

/** Edits the stored document of `kind` with `number`, or adds one. `onSaved` receives its DocumentRequest. */
export function useNumberedDocumentForm({
  orderId,
  kind,
  number,
  onSaved,
  onDeleted,
}) {
  const {t} = useTranslation();
  const {getState} = useStore();
  const format = useFormat();
  const {confirmAction} = useFeedback();
  const saveChanges = useSaveChanges();
  const savedNumberRef = useRef(null);
  const [group] = useState(() => selectOrderGroup(getState(), orderId));
  const entry = findNumberedDocument(group.order, kind, number);
  const {schema, defaultValues, fields, completeEntry, deleteTexts} =
    describeNumberedDocumentForm(kind, {group, entry, t, format});

  // A sync can add or renumber documents while the form is open.
  const getLatestGroup = () => selectOrderGroup(getState(), orderId) ?? group;
  const buildRequest = documentNumber => ({
    orderId,
    kind,
    options: {number: documentNumber},
  });

  const form = useChangesForm({
    schema,
    defaultValues: {...defaultValues, date: entry?.date ?? format.today},
    buildChanges: values => {
      const latestGroup = getLatestGroup();
      const {order} = latestGroup;
      const editedEntry = {
        ...(number
          ? requireDocumentById(order, kind, entry?.id)
          : {id: createId(), number: getNextDocumentNumber(order, kind)}),
        ...values,
      };
      const savedEntry =
        completeEntry?.(latestGroup, editedEntry) ?? editedEntry;
      savedNumberRef.current = savedEntry.number;
      return [
        createUpdate(
          'orders',
          order,
          buildDocumentSaveFields(order, kind, savedEntry),
        ),
      ];
    },
    onSaved: () => onSaved(buildRequest(savedNumberRef.current)),
  });

  async function deleteDocument() {
    if (!(await confirmAction(getDeleteQuestion(t, deleteTexts)))) {
      return;
    }
    // Otherwise closing would ask about the unsaved input of a deleted document.
    form.reset();
    const {order} = getLatestGroup();
    const orderFields = buildDocumentRemovalFields(kind, [entry]);
    if (await saveChanges([createUpdate('orders', order, orderFields)])) {
      onDeleted();
    }
  }

  return {
    form,
    title: getDocumentTitle(
      buildRequest(number ?? getNextDocumentNumber(group.order, kind)),
      group.order,
      t,
    ),
    submitLabel: t(number ? 'common.save' : 'documents.values.open'),
    fields,
    deleteDocument: entry && deleteTexts && deleteDocument,
  };
}
