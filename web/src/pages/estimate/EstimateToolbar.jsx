import {Button, Group, Text, UnstyledButton} from '@mantine/core';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {CircleCheck, Plus} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/Notice';
import NoticeButton from '../../components/NoticeButton';
import ActionMenu from '../../components/ActionMenu';
import classes from './EstimateToolbar.module.css';
import ShortcutsPopover from './ShortcutsPopover';

const MAX_VARIANT_COUNT_WITH_HINT = 2;

/** The variants, once there are several, and the keyboard hints. */
const EstimateToolbar = ({estimate, onView}) => {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  const {variants, actions, menus} = estimate;
  const hasVariants = variants.length > 1;
  return (
    <>
      <Group justify="space-between" gap="xs">
        <Group
          role="group"
          aria-label={t('estimate.variant.list')}
          gap={6}
          maw="100%">
          {hasVariants &&
            variants.map(({variant, name, totalKopecks, isSelected}) => (
              <UnstyledButton
                key={variant}
                className={classes.variant}
                aria-pressed={variant === estimate.variant}
                onClick={() => onView(variant)}>
                {isSelected && (
                  <CircleCheck
                    size={14}
                    role="img"
                    aria-label={t('estimate.variant.selected')}
                  />
                )}
                <span className={classes.variantName}>{name}</span> ·{' '}
                {formatAmount(totalKopecks)}
              </UnstyledButton>
            ))}
          {hasVariants && (
            <ActionMenu
              label={t('estimate.variant.actions')}
              getItems={menus.getVariantItems}
            />
          )}
          {hasVariants || estimate.lineCount > 0 ? (
            <Button
              variant="subtle"
              color="neutral"
              size="compact-sm"
              leftSection={<Plus size={14} />}
              aria-label={t('estimate.variant.new')}
              onClick={() => actions.openNewVariant('copyVariant')}>
              {t('estimate.variant.label')}
            </Button>
          ) : (
            <Text fw={600}>{t('estimate.empty.title')}</Text>
          )}
        </Group>
        <Group gap={6} ml="auto" visibleFrom="sm">
          {variants.length <= MAX_VARIANT_COUNT_WITH_HINT && (
            <Text size="sm" c="dimmed">
              {t('estimate.table.pasteHint')}
            </Text>
          )}
          <ShortcutsPopover />
        </Group>
      </Group>
      {!estimate.isSelected && (
        <Notice
          tone="info"
          action={
            <NoticeButton onClick={actions.selectVariant}>
              {t('estimate.variant.select')}
            </NoticeButton>
          }>
          {t('estimate.variant.notSelected')}
        </Notice>
      )}
    </>
  );
};

export default EstimateToolbar;
