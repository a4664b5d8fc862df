import {Group, Stack, Text} from '@mantine/core';
import {useTotalsBreakdown} from '@smetka/core/hooks/estimate/useTotalsBreakdown';

const TotalsBreakdown = ({totals, discountPercent, ...stackProps}) => {
  const rows = useTotalsBreakdown(totals, discountPercent);
  return (
    <Stack component="dl" gap={4} my={0} {...stackProps}>
      {rows.map(({key, label, value, isTotal}) => (
        <Group
          key={key}
          justify="space-between"
          gap="0 1.5rem"
          fz={isTotal ? 'lg' : 'md'}
          fw={isTotal ? 700 : 400}>
          <Text component="dt" inherit c={isTotal ? undefined : 'dimmed'}>
            {label}
          </Text>
          <Text component="dd" inherit>
            {value}
          </Text>
        </Group>
      ))}
    </Stack>
  );
};

export default TotalsBreakdown;
