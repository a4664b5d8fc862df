import {useTranslation} from 'react-i18next';
import StatusBadge from '../../components/StatusBadge';

const InvoiceStatusBadge = ({status}) => {
  const {t} = useTranslation();
  return (
    <StatusBadge
      tone={status === 'paid' ? 'success' : 'warning'}
      label={t(`billing.invoice.status.${status}`)}
    />
  );
};

export default InvoiceStatusBadge;
