// Nothing here leaves the page, so a form under the dialog keeps its input. The Pro page opens in a new tab.
import {Button, Group, Stack, Text} from '@mantine/core';
import {useUpsell} from '@smetka/core/hooks/plan/useUpsell';
import {CircleCheck, Crown, ExternalLink} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';
import Dialog from '../../components/Dialog';
import IconTile from '../../components/IconTile';
import SlotReleaseDialog from './SlotReleaseDialog';

const UpsellDialog = ({code, onSlotReleased, onClose}) => {
  const {t} = useTranslation();
  const {title, message, benefits, slotTable, releaseLabel} = useUpsell(
    code,
    onClose,
  );
  const [isReleasing, setIsReleasing] = useState(false);

  const handleReleased = () => {
    onClose();
    return onSlotReleased?.();
  };

  if (isReleasing) {
    return (
      <SlotReleaseDialog
        table={slotTable}
        onReleased={handleReleased}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      size={440}
      onClose={onClose}
      title={
        <Group component="span" gap="sm" wrap="nowrap">
          <IconTile icon={Crown} tone="warning" size={48} isRound />
          {title}
        </Group>
      }>
      <Stack gap="sm">
        <Text c="dimmed">{message}</Text>
        {benefits.map(benefit => (
          <Group key={benefit} gap="xs" wrap="nowrap" align="flex-start">
            <CircleCheck size={21} color="var(--color-success)" />
            <Text flex={1}>{benefit}</Text>
          </Group>
        ))}
        <Button
          component={Link}
          to="/pro"
          target="_blank"
          color="accent"
          mt="xs"
          rightSection={<ExternalLink size={16} />}>
          {t('common.aboutPro')}
        </Button>
        {slotTable && (
          <Button
            variant="default"
            px="xs"
            onClick={() => setIsReleasing(true)}>
            {releaseLabel}
          </Button>
        )}
      </Stack>
    </Dialog>
  );
};

export default UpsellDialog;
