import {Group, RingProgress, Stack, Text} from '@mantine/core';
import {useIncomeSplit} from '@smetka/core/hooks/finances/useIncomeSplit';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import {getColorVariable} from '../../theme/cssVariables';
import LegendLabel from './LegendLabel';
import classes from './finances.module.css';

const IncomeSplitCard = ({finances}) => {
  const {t} = useTranslation();
  const {segments, center, legend, note} = useIncomeSplit(finances);
  return (
    <Card title={t('finances.split.title')} className={classes.chartCard}>
      <Group flex={1} justify="space-evenly" gap="0 0.5rem">
        <RingProgress
          size={184}
          thickness={20}
          rootColor={getColorVariable('neutralBackground')}
          sections={segments.map(({fraction, color}) => ({
            value: fraction * 100,
            color: getColorVariable(color),
          }))}
          label={
            <Stack gap={0} align="center">
              <Text
                fz={center.caption ? 26 : 20}
                lh={1.2}
                fw={700}
                c={center.tone}>
                {center.value}
              </Text>
              <Text size="sm" c="dimmed">
                {center.caption}
              </Text>
            </Stack>
          }
        />
        <Stack gap="xs">
          {legend.map(({key, color, tone, label, value}) => (
            <div key={key}>
              <LegendLabel color={color} label={label} />
              <Text fw={600} c={tone} pl={18}>
                {value}
              </Text>
            </div>
          ))}
        </Stack>
      </Group>
      {note && (
        <Text size="sm" c="dimmed" mt="xs">
          {note}
        </Text>
      )}
    </Card>
  );
};

export default IncomeSplitCard;
