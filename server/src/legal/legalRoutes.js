import {Router} from 'express';
import {getAcceptedLanguage, renderPage} from '../http/pages.js';
import {LEGAL_TEXTS} from './legalTexts.js';

export function createLegalRoutes({config}) {
  return Router().get('/legal/:page', (request, response) => {
    const language = request.query.language ?? getAcceptedLanguage(request);
    const {operatorLabels, [request.params.page]: page} = LEGAL_TEXTS[language];
    const operatorRows = [
      [operatorLabels.name, config.OPERATOR_NAME],
      [operatorLabels.inn, config.OPERATOR_INN],
      [operatorLabels.ogrn, config.OPERATOR_OGRN],
      [operatorLabels.address, config.OPERATOR_ADDRESS],
      [operatorLabels.email, config.OPERATOR_EMAIL || config.MAIL_FROM],
      [operatorLabels.site, config.PUBLIC_URL],
    ].filter(([, value]) => value);
    response.send(
      renderPage('legal/legalPage', {
        ...page,
        language,
        operatorTitle: operatorLabels.title,
        operatorRows,
      }),
    );
  });
}
