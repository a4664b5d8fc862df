// The contract type and signature labels of each industry.
import {DOCUMENT_TEXTS} from './texts/index.js';

const CONTRACT_TYPES_BY_INDUSTRY = {
  construction: 'works',
  renovation: 'works',
  land_work: 'works',
  equipment_repair: 'repair',
  special_machinery: 'services',
  events: 'services',
  business_services: 'services',
  photo_video_sound: 'creative',
  text_translation: 'creative',
  it: 'creative',
  design_marketing: 'creative',
};

/** @returns {'works' | 'repair' | 'services' | 'creative'} `creative` is a services contract with a rights clause. */
export function getContractType(industry) {
  return CONTRACT_TYPES_BY_INDUSTRY[industry] ?? 'services';
}

export function isServiceIndustry(industry) {
  return ['services', 'creative'].includes(getContractType(industry));
}

/** @returns {{contractor: string, client: string}} */
export function getSignatureLabels(industry, language) {
  const {party} = DOCUMENT_TEXTS[language];
  return {
    contractor:
      getContractType(industry) === 'works' ? party.contractor : party.provider,
    client: party.client,
  };
}
