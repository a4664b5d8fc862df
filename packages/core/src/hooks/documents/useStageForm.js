import {sortBy} from '@smetka/domain/collections';
import {
  buildNextStage,
  getUncertifiedSections,
  recordStageAmounts,
} from '@smetka/domain/documents/stages';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {createUpdate} from '../../changes.js';
import {stageSchema} from '../../forms/documentSchemas.js';
import {selectOrderGroup} from '../../redux/selectors/recordSelectors.js';
import {getSectionLabel} from '../estimate/estimateTexts.js';
import {getDeleteQuestion} from '../questions.js';
import {useChangesForm} from '../useChangesForm.js';
import {useFeedback} from '../useFeedback.js';
import {useFormat} from '../useFormat.js';
import {useSaveChanges} from '../useSaveChanges.js';
import {describeField} from './partyFields.js';

const listOtherStages = (order, stageNumber) =>
  order.stage_certificates.filter(({number}) => number !== stageNumber);

const createStagesUpdate = (order, stages) =>
  createUpdate('orders', order, {
    stage_certificates: sortBy(stages, ({number}) => number),
  });

/** Edits the stage certificate `stageNumber`, or adds one. `onSaved` receives its DocumentRequest. */
export function useStageForm({orderId, stageNumber, onSaved, onDeleted}) {
  const {t} = useTranslation();
  const {getState} = useStore();
  const {today, formatAmount} = useFormat();
  const {confirmAction} = useFeedback();
  const saveChanges = useSaveChanges();
  const savedNumberRef = useRef(null);
  const [group] = useState(() => selectOrderGroup(getState(), orderId));
  const stage = group.order.stage_certificates.find(
    ({number}) => number === stageNumber,
  );
  const options = getUncertifiedSections({
    ...group,
    order: {
      ...group.order,
      stage_certificates: listOtherStages(group.order, stageNumber),
    },
  }).map(({section, subtotalKopecks}) => ({
    value: section,
    label: `${getSectionLabel(section, t)} · ${formatAmount(subtotalKopecks)}`,
  }));

  // All stages share one field, so a save starts from the latest version of the order.
  const getLatestGroup = () => selectOrderGroup(getState(), orderId) ?? group;

  const form = useChangesForm({
    schema: stageSchema,
    defaultValues: {
      sections: options
        .map(({value}) => value)
        .filter(section => stage?.sections.includes(section)),
      date: stage?.date ?? today,
    },
    buildChanges: fields => {
      const latestGroup = getLatestGroup();
      const {order} = latestGroup;
      const savedStage = recordStageAmounts(
        latestGroup,
        stage ? {...stage, ...fields} : buildNextStage(order, fields),
      );
      savedNumberRef.current = savedStage.number;
      return [
        createStagesUpdate(order, [
          ...listOtherStages(order, stageNumber),
          savedStage,
        ]),
      ];
    },
    onSaved: () =>
      onSaved({
        orderId,
        kind: 'certificate',
        options: {stageNumber: savedNumberRef.current},
      }),
  });

  async function deleteStage() {
    const isConfirmed = await confirmAction(
      getDeleteQuestion(t, {
        title: t('documents.stage.deleteQuestion'),
        message: t('documents.stage.deleteMessage'),
      }),
    );
    if (!isConfirmed) {
      return;
    }
    // Otherwise closing would ask about the unsaved input of a deleted stage.
    form.reset();
    const {order} = getLatestGroup();
    const change = createStagesUpdate(
      order,
      listOtherStages(order, stageNumber),
    );
    if (await saveChanges([change])) {
      onDeleted();
    }
  }

  return {
    form,
    title: stage
      ? t('documents.stage.numberedTitle', {number: stageNumber})
      : t('documents.stage.title'),
    submitLabel: t(stage ? 'common.save' : 'documents.values.open'),
    fields: [
      describeField('sections', 'checklist', t('documents.stage.sections'), {
        options,
      }),
      describeField(
        'date',
        'date',
        t('documents.values.labels.certificate_date'),
      ),
    ],
    deleteStage: stage && deleteStage,
  };
}
