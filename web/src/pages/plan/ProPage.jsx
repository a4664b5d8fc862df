import {Anchor, Stack, Text} from '@mantine/core';
import {useDidUpdate} from '@mantine/hooks';
import {useBilling} from '@smetka/core/hooks/plan/useBilling';
import {usePlanStatus} from '@smetka/core/hooks/plan/usePlanStatus';
import {Crown} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import LoadStateCard from '../../components/LoadStateCard';
import Notice from '../../components/Notice';
import PageHeader from '../../components/PageHeader';
import ComparisonCard from './ComparisonCard';
import InvoiceCard from './InvoiceCard';
import InvoiceHistoryCard from './InvoiceHistoryCard';
import PlanBadge from './PlanBadge';
import classes from './ProPage.module.css';
import PurchaseCard from './PurchaseCard';

const ProPage = () => {
  const {t} = useTranslation();
  const {isPro, isEndless, expiryText} = usePlanStatus();
  const {offer, invoices, selectedInvoice, selectInvoice, ...billing} =
    useBilling();

  // On a phone, the control that changes the first card can be a screen below it.
  useDidUpdate(() => {
    window.scrollTo({top: 0});
  }, [selectedInvoice?.id, selectedInvoice?.status]);

  const renderPurchase = () => {
    if (!offer) {
      return (
        <LoadStateCard
          errorCode={billing.errorCode}
          onRetry={billing.reloadData}
        />
      );
    }
    if (selectedInvoice) {
      return (
        <InvoiceCard
          invoice={selectedInvoice}
          onClose={() => selectInvoice(null)}
        />
      );
    }
    if (isEndless || !offer.is_purchase_available) {
      return (
        <Card>
          <EmptyPlaceholder
            icon={Crown}
            title={t(
              isEndless ? 'billing.endless' : 'errors.billing_unavailable',
            )}
          />
        </Card>
      );
    }
    return (
      <PurchaseCard
        plans={offer.plans}
        onIssued={billing.handleInvoiceIssued}
      />
    );
  };

  return (
    <>
      <PageHeader
        title={t('billing.title')}
        subtitle={t('billing.subtitle')}
        badge={isPro && <PlanBadge />}
      />
      {expiryText && (
        <Notice tone="warning" icon={Crown}>
          {expiryText}
        </Notice>
      )}
      <div className={classes.columns}>
        <Stack gap="md">
          {renderPurchase()}
          {invoices.some(({id}) => id !== selectedInvoice?.id) && (
            <InvoiceHistoryCard invoices={invoices} onSelect={selectInvoice} />
          )}
          {offer?.support_email && (
            <Text size="sm" c="dimmed" ta="center">
              {t('billing.support')}{' '}
              <Anchor
                inherit
                underline="always"
                href={`mailto:${offer.support_email}`}>
                {offer.support_email}
              </Anchor>
            </Text>
          )}
        </Stack>
        <ComparisonCard />
      </div>
    </>
  );
};

export default ProPage;
