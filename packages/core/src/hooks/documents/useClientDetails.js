import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {PARTY_DETAILS_SHAPE} from '../../forms/partySchemas.js';
import {listClientFields} from './partyFields.js';

const FIELD_NAMES = Object.keys(PARTY_DETAILS_SHAPE);

/** The optional details in a client's form. They start collapsed unless one has a value. */
export function useClientDetails(control) {
  const {t} = useTranslation();
  const values = useWatch({control, name: FIELD_NAMES});
  const [isExpanded, setIsExpanded] = useState(() => values.some(Boolean));
  return {
    isExpanded,
    expandFields: () => setIsExpanded(true),
    title: t('documents.party.clientTitle'),
    fields: listClientFields(t),
  };
}
