import {Button} from '@mantine/core';
import {useActiveLink} from '@smetka/core/hooks/documents/useActiveLink';
import {BadgeCheck} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/Notice';

/** A client's answer on `link` that the owner has not accepted yet. */
const ApprovalNotice = ({group, link}) => {
  const {t} = useTranslation();
  const {answerText, acceptApproval} = useActiveLink(group, link);
  return (
    <Notice
      tone="success"
      icon={BadgeCheck}
      action={
        <Button color="accent" onClick={acceptApproval}>
          {t('documents.links.accept')}
        </Button>
      }>
      <strong>{t('documents.links.approvalTitle')}</strong>
      <div>{answerText}</div>
    </Notice>
  );
};

export default ApprovalNotice;
