// The values that both public pages show around their content.
import {formatNearDate} from '@smetka/domain/dateFormats';
import {createDocumentContext} from '@smetka/domain/documents/context';
import {buildIssuer, formatNumberedName} from '@smetka/domain/documents/header';
import {isActiveOrder} from '@smetka/domain/orderStatus';
import {joinParts} from '@smetka/domain/text';
import {PAGE_TEXTS} from './pageTexts.js';

const LONG_TITLE_LENGTH = 60;

export function createPageContext(input) {
  return createDocumentContext({...input, hasZeroKopecks: false});
}

export function buildPageFrame(context, link) {
  const {account, order, today, language, texts} = context;
  const pageTexts = PAGE_TEXTS[language];
  const documentTitle = formatNumberedName(
    context,
    texts[link.kind].name,
    order.order_number,
  );
  const hasDeadline =
    link.kind === 'report' && isActiveOrder(order) && order.deadline;
  return {
    language,
    title: `${documentTitle} · ${order.title}`,
    stylesheet: '/assets/share.css',
    basePath: `/share/${link.token}`,
    texts: pageTexts,
    issuer: buildIssuer(context),
    phoneNumber: account.business_phone,
    documentTitle,
    orderTitle: order.title,
    isTitleLong: order.title.length > LONG_TITLE_LENGTH,
    orderCaption: joinParts(
      [
        order.address,
        hasDeadline &&
          pageTexts.formatDeadline(
            formatNearDate(order.deadline, today, language),
          ),
      ],
      ' · ',
    ),
  };
}
