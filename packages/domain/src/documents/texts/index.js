// Document texts by `account.language`.
import {EN_TEXTS} from './en.js';
import {RU_TEXTS} from './ru.js';

export const DOCUMENT_TEXTS = {ru: RU_TEXTS, en: EN_TEXTS};
