import {Stack} from '@mantine/core';
import {CircleAlert} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Notice from '../../../components/Notice';
import NoticeButton from '../../../components/NoticeButton';
import SectionLeaveGuard from '../../../components/SectionLeaveGuard';

const renderNotice = (text, actionLabel, onClick) => (
  <Notice
    tone="danger"
    icon={CircleAlert}
    action={<NoticeButton onClick={onClick}>{actionLabel}</NoticeButton>}>
    {text}
  </Notice>
);

/** Points to input that the table could not save, which may be off screen, and asks before it is abandoned. */
const UnsavedInput = ({rows, draftsByLineId, entry, onShowRow}) => {
  const {t} = useTranslation();

  const findRowByDraft = isMatch =>
    rows.find(
      ({key}) =>
        key in draftsByLineId &&
        Object.values(draftsByLineId[key]).some(
          draft => draft && isMatch(draft),
        ),
    );
  const invalidRow = findRowByDraft(draft => draft.errorCode);
  const hasUnsavedLines = entry.unsavedNames.length > 0;
  const isDirty =
    entry.isDirty ||
    hasUnsavedLines ||
    Boolean(findRowByDraft(draft => !draft.isSaving));
  return (
    <>
      {isDirty && <SectionLeaveGuard section="workLines" />}
      {(invalidRow || hasUnsavedLines) && (
        <Stack gap="xs" px={8} pt="xs">
          {invalidRow &&
            renderNotice(
              t('estimate.table.invalidCells'),
              t('estimate.table.showInvalidCell'),
              () => onShowRow(invalidRow.key),
            )}
          {hasUnsavedLines &&
            renderNotice(
              t('estimate.table.unsavedLines', {
                names: entry.unsavedNames.join(', '),
              }),
              t('common.retry'),
              entry.retryUnsavedLines,
            )}
        </Stack>
      )}
    </>
  );
};

export default UnsavedInput;
