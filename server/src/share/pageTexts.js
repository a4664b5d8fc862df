// Texts that only the public pages have. The rest come from the document texts.
import {MAX_LENGTH} from '@smetka/domain/limits';

const RUSSIAN_PLURAL_RULES = new Intl.PluralRules('ru');
const RUSSIAN_ROW_NOUNS = {one: 'позиция', few: 'позиции', many: 'позиций'};

export const PAGE_TEXTS = {
  ru: {
    unavailable: {
      title: 'Отчёт недоступен',
      hint: 'Ссылка больше не действует или указана с ошибкой. Попросите исполнителя прислать новую.',
    },
    call: 'Позвонить',
    downloadPdf: 'Скачать PDF',
    copy: 'Копировать',
    copyPhone: 'Копировать номер',
    copied: 'Скопировано',
    bankDetails: 'QR-код и реквизиты',
    qrCode: 'QR-код для оплаты',
    earlierPhotos: 'Более ранние фото',
    price: 'Стоимость',
    variants: 'Варианты',
    chooseVariant: 'Выберите вариант',
    emptyEstimate: 'Смета ещё готовится. Загляните по этой ссылке позже.',
    cancelled: 'Заказ отменён.',
    name: 'Ваше имя',
    approve: 'Согласовать',
    approved: 'Смета согласована',
    outdatedApproval:
      'После вашего согласования смета изменилась. Проверьте новую версию.',
    errors: {
      approval_closed: 'Этот ответ не сохранён: согласование уже закрыто.',
      estimate_changed:
        'Пока вы смотрели смету, она изменилась. Проверьте новую версию и согласуйте ещё раз.',
      variant_required: 'Выберите один из вариантов.',
      name_invalid: `Укажите ваше имя, не длиннее ${MAX_LENGTH.label} знаков.`,
    },
    formatApprovedTotal: total => `на ${total}`,
    formatDeadline: date => `до ${date}`,
    formatProgress: (doneCount, totalCount) => `${doneCount} из ${totalCount}`,
    formatRowCount: count =>
      `${count} ${RUSSIAN_ROW_NOUNS[RUSSIAN_PLURAL_RULES.select(count)]}`,
  },
  en: {
    unavailable: {
      title: 'Report unavailable',
      hint: 'This link is no longer active or has a typo. Ask your contractor for a new one.',
    },
    call: 'Call',
    downloadPdf: 'Download PDF',
    copy: 'Copy',
    copyPhone: 'Copy number',
    copied: 'Copied',
    bankDetails: 'QR code and bank details',
    qrCode: 'Payment QR code',
    earlierPhotos: 'Earlier photos',
    price: 'Price',
    variants: 'Variants',
    chooseVariant: 'Choose a variant',
    emptyEstimate:
      'The estimate is being prepared. Open this link again later.',
    cancelled: 'This order is cancelled.',
    name: 'Your name',
    approve: 'Approve',
    approved: 'Estimate approved',
    outdatedApproval:
      'The estimate has changed since you approved it. Please review the new version.',
    errors: {
      approval_closed:
        'This answer was not saved, because approval is already closed.',
      estimate_changed:
        'The estimate changed while you were reading it. Please review the new version and approve again.',
      variant_required: 'Choose one of the variants.',
      name_invalid: `Enter your name, up to ${MAX_LENGTH.label} characters.`,
    },
    formatApprovedTotal: total => `for ${total}`,
    formatDeadline: date => `by ${date}`,
    formatProgress: (doneCount, totalCount) => `${doneCount} of ${totalCount}`,
    formatRowCount: count => `${count} ${count === 1 ? 'item' : 'items'}`,
  },
};
