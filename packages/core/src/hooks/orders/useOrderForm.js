import {formatContact} from '@smetka/domain/contacts';
import {getLocalDate, getLocalTime} from '@smetka/domain/dates';
import {isActiveOrder} from '@smetka/domain/orderStatus';
import {TABLES} from '@smetka/domain/tables';
import {normalizeText} from '@smetka/domain/text';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {createId, createInsert} from '../../changes.js';
import {createOrderSchema} from '../../forms/orderSchemas.js';
import {
  buildClientUnarchiveChanges,
  buildCopyChanges,
  buildVisitChanges,
} from '../../orderChanges.js';
import {selectOrderTags} from '../../redux/selectors/orderSelectors.js';
import {selectIsPro} from '../../redux/selectors/planSelectors.js';
import {
  selectClientsById,
  selectOrderGroup,
} from '../../redux/selectors/recordSelectors.js';
import {useFeedback} from '../useFeedback.js';
import {useFormat} from '../useFormat.js';
import {useRecordForm} from '../useRecordForm.js';
import {getStatusOptions} from './useOrderList.js';

/** Returns a client with the typed name whose phone does not contradict the typed one. */
function findSameNameClient(
  clientsById,
  {client_name: name, client_phone: phone},
) {
  const normalizedName = normalizeText(name);
  return Array.from(clientsById.values()).find(
    client =>
      normalizeText(client.name) === normalizedName &&
      (!phone || phone === client.phone),
  );
}

/**
 * The order editor. One save also creates or unarchives the client, books the visit and fills a copy.
 * @param {object} options
 * @param {string} [options.orderId] The order to edit.
 * @param {string} [options.clientId] The client of a new order.
 * @param {string} [options.sourceOrderId] The order that a new one copies.
 * @param {object | null} [options.draftVisit] The times and reminders of a new order's visit.
 * @param {(orderId: string) => void} options.onSaved
 */
export function useOrderForm({
  orderId,
  clientId,
  sourceOrderId,
  draftVisit,
  onSaved,
}) {
  const {t} = useTranslation();
  const {today, formatAmountInput} = useFormat();
  const {chooseOption} = useFeedback();
  const order = useSelector(state => selectOrderGroup(state, orderId)?.order);
  const sourceGroup = useSelector(state =>
    selectOrderGroup(state, sourceOrderId),
  );
  const clientsById = useSelector(selectClientsById);
  const tagSuggestions = useSelector(selectOrderTags);
  const isPro = useSelector(selectIsPro);
  const [newClientId] = useState(createId);
  const schema = useMemo(() => createOrderSchema(newClientId), [newClientId]);

  function buildNewOrder() {
    const source = sourceGroup?.order;
    return {
      ...TABLES.orders.defaults,
      title: source?.title ?? '',
      client_id: source?.client_id ?? clientId ?? null,
      address: (source ?? clientsById.get(clientId))?.address ?? '',
      tags: source?.tags ?? [],
    };
  }

  const getFormValues = (values = buildNewOrder()) => ({
    title: values.title,
    client_id: values.client_id,
    client_name: values.client_id
      ? (clientsById.get(values.client_id)?.name ??
        t('orders.card.missingClient'))
      : '',
    client_phone: '',
    address: values.address,
    visit_time: draftVisit ? getLocalTime(draftVisit.starts_at) : null,
    visit_date: draftVisit ? getLocalDate(draftVisit.starts_at) : today,
    start_date: values.start_date,
    deadline: values.deadline,
    departure_time: values.departure_time,
    status: values.status,
    tags: values.tags,
    payment_due: values.payment_due,
    agreed_advance_kopecks: formatAmountInput(values.agreed_advance_kopecks),
    notes: values.notes,
  });

  /** Resolves with the id of the order's client, or null when the user closes the question. */
  async function resolveClientId(fields) {
    const client =
      fields.client_id === newClientId &&
      findSameNameClient(clientsById, fields);
    if (!client) {
      return fields.client_id;
    }
    return chooseOption({
      title: t('orders.client.sameNameTitle', {name: client.name}),
      options: [
        {
          value: client.id,
          label: t('orders.client.useExisting'),
          description: client.phone
            ? formatContact(client.phone)
            : client.address,
        },
        {value: newClientId, label: t('orders.client.createAnother')},
      ],
    });
  }

  function buildClientChanges(id, fields) {
    if (id === newClientId) {
      return [
        createInsert('clients', {
          id,
          name: fields.client_name,
          phone: fields.client_phone,
          address: fields.address,
        }),
      ];
    }
    return id !== order?.client_id || isActiveOrder(fields)
      ? buildClientUnarchiveChanges(clientsById.get(id))
      : [];
  }

  async function extendChanges(change, fields) {
    const id = await resolveClientId(fields);
    if (!id) {
      return null;
    }
    const orderChange =
      id === fields.client_id
        ? change
        : {...change, fields: {...change.fields, client_id: id}};
    return [
      ...buildClientChanges(id, fields),
      ...(sourceGroup
        ? buildCopyChanges(orderChange, sourceGroup, {today, isPro})
        : [orderChange]),
      ...buildVisitChanges(change.record.id, fields, draftVisit),
    ];
  }

  const form = useRecordForm({
    table: 'orders',
    record: order,
    schema,
    getFormValues,
    extendChanges,
    onSaved,
  });
  const newTitle = t(
    sourceOrderId ? 'orders.form.copyTitle' : 'orders.form.newTitle',
  );

  return {
    form,
    title: form.isNew ? newTitle : t('orders.form.editTitle'),
    statusOptions: getStatusOptions(t),
    tagSuggestions,
  };
}
