import {Button, Group, Radio, Stack, Text} from '@mantine/core';
import {usePlanStatus} from '@smetka/core/hooks/plan/usePlanStatus';
import {usePurchaseForm} from '@smetka/core/hooks/plan/usePurchaseForm';
import {useFormField} from '@smetka/core/hooks/useFormField';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import StatusBadge from '../../components/StatusBadge';
import CheckboxField from '../../components/fields/CheckboxField';
import FieldRow from '../../components/fields/FieldRow';
import TextField from '../../components/fields/TextField';
import classes from './ProPage.module.css';

const PurchaseCard = ({plans, onIssued}) => {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormat();
  const {isPro} = usePlanStatus();
  const {control, ...form} = usePurchaseForm(plans, onIssued);
  const periodField = useFormField(control, 'period');

  const handleSubmit = event => {
    event.preventDefault();
    form.submitForm();
  };

  return (
    <Card
      component="form"
      noValidate
      title={t(isPro ? 'billing.renewTitle' : 'billing.buyTitle')}
      className={classes.purchase}
      onSubmit={handleSubmit}>
      <Stack gap="md" mt="sm">
        <Radio.Group
          aria-label={t('billing.periodLabel')}
          value={periodField.value}
          onChange={periodField.onChange}>
          <Stack gap="xs">
            {form.periods.map(({period, price_kopecks, savingKopecks}) => (
              <Radio.Card
                key={period}
                value={period}
                className={classes.period}>
                <Radio.Indicator className={classes.indicator} />
                <Group flex={1} gap={4} justify="space-between">
                  <div>
                    <Text size="sm" fw={500}>
                      {t(`billing.period.${period}`)}
                    </Text>
                    <div className={classes.price}>
                      {formatAmount(price_kopecks)}
                    </div>
                  </div>
                  {savingKopecks > 0 && (
                    <StatusBadge
                      tone="success"
                      label={t('billing.saving', {
                        amount: formatAmount(savingKopecks),
                      })}
                    />
                  )}
                </Group>
              </Radio.Card>
            ))}
          </Stack>
        </Radio.Group>
        <Text size="sm" c="dimmed">
          {t('billing.resultDate', {date: formatDate(form.proUntil)})}
        </Text>
        <CheckboxField
          control={control}
          name="isCompany"
          label={t('billing.isCompany')}
        />
        {form.isCompany && (
          <>
            <TextField
              control={control}
              name="name"
              label={t('billing.payerName')}
              autoComplete="organization"
            />
            <FieldRow>
              <TextField
                control={control}
                name="inn"
                label={t('billing.payerInn')}
                inputMode="numeric"
              />
              <TextField
                control={control}
                name="kpp"
                label={t('billing.payerKpp')}
              />
            </FieldRow>
          </>
        )}
        <Button
          type="submit"
          color="accent"
          h={52}
          px="xs"
          loading={form.isSubmitting}>
          {t('billing.requestInvoice', {
            amount: formatAmount(form.priceKopecks),
          })}
        </Button>
        <Text size="sm" c="dimmed" ta="center">
          {t('billing.noRenewal')}
        </Text>
      </Stack>
    </Card>
  );
};

export default PurchaseCard;
