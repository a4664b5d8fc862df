// The values of the public report page, from the same blocks as the PDF.
import {buildReportBlocks} from '@smetka/domain/documents/reportDocument';
import {buildPageFrame, createPageContext} from './pageFrame.js';

const RECENT_PHOTO_COUNT = 6;

export function buildReportPage({link, ...input}) {
  const context = createPageContext(input);
  const blocks = buildReportBlocks(context);
  return {
    ...buildPageFrame(context, link),
    ...blocks,
    recentPhotos: blocks.photos?.items.slice(-RECENT_PHOTO_COUNT),
    earlierPhotos: blocks.photos?.items.slice(0, -RECENT_PHOTO_COUNT),
    status: context.order.status,
    reportTexts: context.texts.report,
    doneTaskCount: blocks.checklist?.items.filter(item => item.isDone).length,
  };
}
