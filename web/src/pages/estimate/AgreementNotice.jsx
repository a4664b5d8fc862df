import {useAgreement} from '@smetka/core/hooks/estimate/useAgreement';
import {BadgeCheck, FileDiff} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/Notice';
import NoticeButton from '../../components/NoticeButton';
import PreviewDialog from '../documents/PreviewDialog';
import AgreementDialog from './AgreementDialog';

/** The state of the agreed estimate, which the order of `group` must have. */
const AgreementNotice = ({group}) => {
  const {t} = useTranslation();
  const agreement = useAgreement(group);
  const [dialogName, setDialogName] = useState(null);
  const handleClose = () => setDialogName(null);
  return (
    <>
      <Notice
        tone={agreement.hasChanges ? 'warning' : 'success'}
        icon={agreement.hasChanges ? FileDiff : BadgeCheck}
        action={
          <NoticeButton onClick={() => setDialogName('agreement')}>
            {t('estimate.agreement.details')}
          </NoticeButton>
        }>
        {agreement.statusText}
      </Notice>
      {dialogName === 'agreement' && (
        <AgreementDialog
          agreement={agreement}
          onOpenChangeOrder={() => setDialogName('changeOrder')}
          onClose={handleClose}
        />
      )}
      {dialogName === 'changeOrder' && (
        <PreviewDialog
          initialRequest={{orderId: group.order.id, kind: 'change_order'}}
          onOpenSection={handleClose}
          onClose={handleClose}
        />
      )}
    </>
  );
};

export default AgreementNotice;
