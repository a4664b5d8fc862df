import {Button, Group, Progress, Stack, Text} from '@mantine/core';
import {usePlanStatus} from '@smetka/core/hooks/plan/usePlanStatus';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import Card from '../../components/Card';
import PlanBadge from '../plan/PlanBadge';

const PlanCard = () => {
  const {t} = useTranslation();
  const {isPro, isEndless, expiryText, usageRows} = usePlanStatus();
  return (
    <Card title={t('plan.current')} action={<PlanBadge />}>
      <Stack gap="sm" mt="sm">
        {expiryText && (
          <Text size="sm" c="warning">
            {expiryText}
          </Text>
        )}
        {usageRows.map(({label, value, percent}) => (
          <div key={label}>
            <Group justify="space-between" gap="xs">
              <Text>{label}</Text>
              <Text fw={600}>{value}</Text>
            </Group>
            {percent !== undefined && (
              <Progress
                mt={6}
                size={6}
                aria-label={label}
                value={percent}
                color={percent < 100 ? 'var(--color-success-fill)' : 'accent'}
              />
            )}
          </div>
        ))}
        {!isPro && (
          <Text size="sm" c="dimmed">
            {t('plan.usage.hint')}
          </Text>
        )}
        {!isEndless && (
          <Button
            component={Link}
            to="/pro"
            {...(isPro ? {variant: 'default'} : {color: 'accent'})}>
            {t(isPro ? 'billing.renewTitle' : 'billing.buyTitle')}
          </Button>
        )}
      </Stack>
    </Card>
  );
};

export default PlanCard;
