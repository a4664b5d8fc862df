import {ActionIcon, Kbd, Popover, Table} from '@mantine/core';
import {Keyboard} from 'lucide-react';
import {useTranslation} from 'react-i18next';

const ShortcutsPopover = () => {
  const {t} = useTranslation();
  const shortcuts = [
    ['Tab', t('estimate.shortcuts.nextCell')],
    ['Enter', t('estimate.shortcuts.nextRow')],
    ['Ctrl Enter', t('estimate.line.new')],
    ['← ↑ ↓ →', t('estimate.shortcuts.arrows')],
    ['F2', t('estimate.shortcuts.edit')],
    ['Esc', t('estimate.shortcuts.cancel')],
    ['Alt ↑ ↓', t('estimate.shortcuts.move')],
    ['Ctrl V', t('estimate.shortcuts.paste')],
    [t('estimate.shortcuts.sectionExample'), t('estimate.shortcuts.section')],
  ];
  return (
    <Popover position="bottom-end" shadow="md" trapFocus returnFocus>
      <Popover.Target>
        <ActionIcon
          variant="subtle"
          color="neutral"
          size={28}
          aria-label={t('estimate.shortcuts.title')}
          title={t('estimate.shortcuts.title')}>
          <Keyboard size={18} />
        </ActionIcon>
      </Popover.Target>
      <Popover.Dropdown>
        <Table withRowBorders={false} fz="sm" verticalSpacing={4}>
          <Table.Tbody>
            {shortcuts.map(([keys, description]) => (
              <Table.Tr key={keys}>
                <Table.Td>
                  <Kbd>{keys}</Kbd>
                </Table.Td>
                <Table.Td>{description}</Table.Td>
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </Popover.Dropdown>
    </Popover>
  );
};

export default ShortcutsPopover;
