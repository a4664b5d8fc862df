// What an industry gives a new account: work types, a price list and a task template.
// Record ids derive from each `key`, so changing a key would duplicate the record in existing accounts.
import businessServices from './industries/businessServices.js';
import construction from './industries/construction.js';
import designMarketing from './industries/designMarketing.js';
import equipmentRepair from './industries/equipmentRepair.js';
import events from './industries/events.js';
import it from './industries/it.js';
import landWork from './industries/landWork.js';
import photoVideoSound from './industries/photoVideoSound.js';
import renovation from './industries/renovation.js';
import specialMachinery from './industries/specialMachinery.js';
import textTranslation from './industries/textTranslation.js';

const INDUSTRIES = {
  construction,
  renovation,
  land_work: landWork,
  equipment_repair: equipmentRepair,
  special_machinery: specialMachinery,
  events,
  photo_video_sound: photoVideoSound,
  business_services: businessServices,
  text_translation: textTranslation,
  it,
  design_marketing: designMarketing,
};

export function getIndustryName(industryId, language) {
  return INDUSTRIES[industryId].name[language];
}

/** Returns the names of the industry's work types, in display order. */
export function getWorkTypes(industryId, language) {
  return INDUSTRIES[industryId].workTypes.map(({name}) => name[language]);
}

/** @returns {{key: string, name: string, unit: string, price_kopecks: number, work_type: string}[]} */
export function getStarterPriceItems(industryId, language) {
  return INDUSTRIES[industryId].workTypes.flatMap(workType =>
    workType.priceItems.map(({key, name, unit, priceRoubles}) => ({
      key,
      name: name[language],
      unit: unit[language],
      price_kopecks: priceRoubles * 100,
      work_type: workType.name[language],
    })),
  );
}

/** @returns {{key: string, name: string, steps: string[]}} */
export function getStarterTaskTemplate(industryId, language) {
  const {name, steps} = INDUSTRIES[industryId].taskTemplate;
  return {
    key: 'task_template',
    name: name[language],
    steps: steps.map(step => step[language]),
  };
}
