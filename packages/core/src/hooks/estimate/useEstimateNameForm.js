import {buildSectionRenameFields} from '@smetka/domain/documents/stages';
import {getVariantName} from '@smetka/domain/estimate';
import {
  copySection,
  getSectionNames,
  renameSection,
} from '@smetka/domain/estimateLayout';
import {
  buildVariantNameFields,
  generateVariantNumber,
} from '@smetka/domain/estimateVariants';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createUpdate} from '../../changes.js';
import {
  buildLineChanges,
  buildNewVariantChanges,
} from '../../estimateChanges.js';
import {createEstimateNameSchema} from '../../forms/estimateSchemas.js';
import {
  getListedLines,
  getListedVariants,
} from '../../redux/selectors/estimateSelectors.js';
import {useChangesForm} from '../useChangesForm.js';
import {useEditorGroup} from '../useEditorGroup.js';
import {getSectionLabel} from './estimateTexts.js';

function describeVariantOperation({
  operation,
  group,
  variant,
  newVariant,
  language,
  t,
}) {
  const {order} = group;
  const getName = number => getVariantName(group, number, language);
  const isRename = operation === 'renameVariant';
  const sourceVariant = operation === 'copyVariant' ? variant : null;
  const targetVariant = isRename ? variant : newVariant;
  const otherVariants = getListedVariants(group).filter(
    number => number !== targetVariant,
  );
  return {
    targetVariant,
    name: getName(targetVariant),
    schema: createEstimateNameSchema(otherVariants.map(getName)),
    texts: {
      title: isRename
        ? t('estimate.variant.renameTitle')
        : t('estimate.variant.new'),
      placeholder: t('estimate.variant.placeholder'),
      hint:
        sourceVariant && t('estimate.copyHint', {name: getName(sourceVariant)}),
    },
    buildChanges: name =>
      isRename
        ? [
            createUpdate(
              'orders',
              order,
              buildVariantNameFields(order, variant, name),
            ),
          ]
        : buildNewVariantChanges(group, {
            variant: targetVariant,
            name,
            sourceVariant,
          }),
  };
}

function describeSectionOperation({operation, group, variant, section, t}) {
  const {order} = group;
  const isRename = operation === 'renameSection';
  // A section exists only through its lines, so `addSection` saves nothing.
  const arrangeLines = {renameSection, copySection, addSection: lines => lines}[
    operation
  ];
  const sections = getSectionNames(getListedLines(group, variant));
  return {
    targetVariant: variant,
    name: isRename ? section : '',
    schema: createEstimateNameSchema(
      sections.filter(name => !isRename || name !== section),
    ),
    texts: {
      title: isRename
        ? t('estimate.section.renameTitle')
        : t('estimate.section.new'),
      placeholder: t('estimate.section.placeholder'),
      hint:
        operation === 'copySection'
          ? t('estimate.copyHint', {
              name: getSectionLabel(section, t),
            })
          : null,
    },
    buildChanges: name => [
      ...buildLineChanges(group, variant, lines =>
        arrangeLines(lines, section, name),
      ),
      ...(isRename && variant === order.selected_variant
        ? [
            createUpdate(
              'orders',
              order,
              buildSectionRenameFields(order, section, name),
            ),
          ]
        : []),
    ],
  };
}

/**
 * The form that names a variant or a section. Returns `{form, title, placeholder, hint}`.
 * @param {object} options
 * @param {`${'add' | 'copy' | 'rename'}${'Variant' | 'Section'}`} options.operation
 * @param {(result: {name: string, variant: number}) => void} options.onSaved `variant` is the one to show next.
 */
export function useEstimateNameForm({orderId, onSaved, ...options}) {
  const {t, i18n} = useTranslation();
  const group = useEditorGroup(orderId);
  const [newVariant] = useState(() => generateVariantNumber(group));
  const describeOperation = options.operation.endsWith('Variant')
    ? describeVariantOperation
    : describeSectionOperation;
  const description = describeOperation({
    ...options,
    group,
    newVariant,
    language: i18n.language,
    t,
  });
  const form = useChangesForm({
    schema: description.schema,
    defaultValues: {name: description.name},
    buildChanges: ({name}) => description.buildChanges(name),
    onSaved: ({name}) => onSaved({name, variant: description.targetVariant}),
  });
  return {form, ...description.texts};
}
