// Shows how pasted rows were read, and lets the user correct the columns before any line is added.
import {
  Box,
  Button,
  NativeSelect,
  SimpleGrid,
  Stack,
  Text,
} from '@mantine/core';
import {useErrorText} from '@smetka/core/hooks/useErrorText';
import {useLineFormat} from '@smetka/core/hooks/useLineFormat';
import {joinDetails} from '@smetka/domain/text';
import {CircleAlert} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import DataTable from '../../../components/DataTable';
import Dialog from '../../../components/Dialog';
import DialogFooter from '../../../components/DialogFooter';
import Notice from '../../../components/Notice';
import {usePastedLines} from './usePastedLines';

const LABEL_KEYS = {
  name: 'estimate.line.name',
  qty: 'estimate.line.quantity',
  unit: 'estimate.line.unit',
  price: 'estimate.line.price',
};

const RowErrorList = ({rowErrors}) => {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  return (
    <Notice tone="danger">
      <Text fw={600}>
        {t('estimate.paste.problems', {count: rowErrors.length})}
      </Text>
      <Box
        component="ul"
        tabIndex={0}
        mah="9rem"
        m={0}
        pl="md"
        style={{overflowY: 'auto'}}>
        {rowErrors.map(({rowNumber, text, column, code}) => (
          <Box component="li" key={rowNumber} mt={6}>
            <Text size="sm" fw={600} lineClamp={2}>
              {t('estimate.paste.row', {rowNumber, text})}
            </Text>
            <Text size="sm">
              {t(LABEL_KEYS[column])}: {getErrorText(code)}
            </Text>
          </Box>
        ))}
      </Box>
    </Notice>
  );
};

const LinePreview = ({lines}) => {
  const {t} = useTranslation();
  const {formatCalculation, formatLineAmount} = useLineFormat();
  const columns = [
    {
      key: 'name',
      title: t('estimate.line.title'),
      renderCell: line => (
        <>
          <Text>{line.name}</Text>
          <Text size="sm" c="dimmed">
            {joinDetails([line.section, formatCalculation(line)])}
          </Text>
        </>
      ),
    },
    {
      key: 'amount',
      title: t('estimate.line.amount'),
      width: 140,
      align: 'right',
      visibleFrom: 400,
      renderCell: line => formatLineAmount(line),
    },
  ];
  return (
    <Box mx="-1rem">
      <DataTable
        label={t('estimate.workLines')}
        rows={lines.map((line, id) => ({...line, id}))}
        columns={columns}
        maxHeight={280}
      />
    </Box>
  );
};

const PasteDialog = ({rows, section, actions, onClose}) => {
  const {t} = useTranslation();
  const pasted = usePastedLines({rows, section, actions, onAdded: onClose});
  const {mapping, columnOptions, lines, rowErrors} = pasted;

  return (
    <Dialog title={t('estimate.paste.title')} size={720} onClose={onClose}>
      <Stack gap="sm">
        <Text c="dimmed">{t('estimate.paste.hint')}</Text>
        <SimpleGrid cols={{base: 2, sm: 4}} spacing="xs">
          {Object.entries(LABEL_KEYS).map(([field, labelKey]) => (
            <NativeSelect
              key={field}
              size="md"
              label={t(labelKey)}
              data={[
                {value: '', label: t('estimate.paste.noColumn')},
                ...columnOptions,
              ]}
              value={String(mapping[field] ?? '')}
              onChange={event => pasted.changeColumn(field, event.target.value)}
            />
          ))}
        </SimpleGrid>
        {!pasted.isMapped && (
          <Notice tone="warning" icon={CircleAlert}>
            {t('estimate.paste.chooseColumns')}
          </Notice>
        )}
        {rowErrors.length > 0 && <RowErrorList rowErrors={rowErrors} />}
        {lines.length > 0 && <LinePreview lines={lines} />}
      </Stack>
      <DialogFooter>
        <Button variant="default" visibleFrom="xs" onClick={onClose}>
          {t('common.cancel')}
        </Button>
        <Button
          data-autofocus={lines.length > 0 || undefined}
          disabled={lines.length === 0}
          loading={pasted.isSaving}
          onClick={pasted.addLines}>
          {t('estimate.paste.submit', {count: lines.length})} ·{' '}
          {pasted.totalText}
        </Button>
      </DialogFooter>
    </Dialog>
  );
};

export default PasteDialog;
