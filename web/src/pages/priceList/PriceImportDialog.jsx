import {Box, Button, Checkbox, Group, Loader, Stack, Text} from '@mantine/core';
import {usePriceImport} from '@smetka/core/hooks/priceList/usePriceImport';
import {CircleAlert, FileSpreadsheet} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import ChipGroup from '../../components/ChipGroup';
import Dialog from '../../components/Dialog';
import DialogFooter from '../../components/DialogFooter';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import IconTile from '../../components/IconTile';
import Notice from '../../components/Notice';
import NoticeButton from '../../components/NoticeButton';
import ChoiceSelect from './ChoiceSelect';
import ImportTable from './ImportTable';
import classes from './priceList.module.css';
import {useFileDrop} from './useFileDrop';

const ImportStatus = ({importer: {status, errorText, retryRequest}}) => {
  const {t} = useTranslation();
  switch (status) {
    case 'loading':
      return (
        <Group role="status" justify="center" py="xl">
          <Loader size="sm" />
          {t('priceList.import.reading')}
        </Group>
      );
    case 'unmapped':
      return (
        <Notice tone="warning" icon={CircleAlert}>
          {t('priceList.import.unmapped')}
        </Notice>
      );
    case 'failed':
      return (
        <Notice
          tone={retryRequest ? 'warning' : 'danger'}
          icon={CircleAlert}
          action={
            retryRequest && (
              <NoticeButton onClick={retryRequest}>
                {t('common.retry')}
              </NoticeButton>
            )
          }>
          {errorText}
        </Notice>
      );
    default:
      return null;
  }
};

const ImportPreview = ({importer}) => {
  const {t} = useTranslation();
  const {choices, tab, noteText, updateLabel} = importer;
  return (
    <Stack gap="md">
      <Group gap="sm">
        <IconTile icon={FileSpreadsheet} tone="success" />
        <Text fw={600} flex="1 1 10rem" truncate>
          {importer.fileName}
        </Text>
        <Button variant="default" size="sm" onClick={importer.pickFile}>
          {t('priceList.import.otherFile')}
        </Button>
      </Group>
      {choices.length > 0 && (
        <Group gap="xs" role="group" aria-label={t('priceList.import.columns')}>
          {choices.map(({name, isMissing, ...choice}) => (
            <ChoiceSelect
              key={name}
              flex="1 1 8rem"
              placeholder={t('priceList.import.chooseColumn')}
              error={isMissing}
              {...choice}
            />
          ))}
        </Group>
      )}
      <ImportStatus importer={importer} />
      {tab && (
        <div>
          <ChipGroup
            label={t('priceList.import.rows')}
            options={importer.tabOptions}
            value={tab}
            onChange={importer.setTab}
          />
          <Box mx="-1rem" mt={4}>
            <ImportTable tab={tab} rows={importer.rows} />
          </Box>
        </div>
      )}
      {updateLabel && (
        <Checkbox
          label={updateLabel}
          checked={importer.shouldUpdate}
          onChange={event => importer.setShouldUpdate(event.target.checked)}
        />
      )}
      {noteText && (
        <Text size="sm" c="dimmed">
          {noteText}
        </Text>
      )}
    </Stack>
  );
};

const PriceImportDialog = ({onClose}) => {
  const {t} = useTranslation();
  const importer = usePriceImport({onClose});
  const isDragging = useFileDrop(importer.loadFile);
  const isIdle = importer.status === 'idle';
  return (
    <Dialog
      title={t('priceList.import.title')}
      size={860}
      closeOnClickOutside={isIdle}
      onClose={onClose}>
      {isIdle ? (
        <Box className={classes.dropArea} mod={{active: isDragging}}>
          <EmptyPlaceholder
            icon={FileSpreadsheet}
            title={t('priceList.import.drop')}
            message={t('priceList.import.introMessage')}
            actionLabel={t('priceList.import.pickFile')}
            onAction={importer.pickFile}>
            <Text size="sm" c="dimmed">
              {importer.limitText}
            </Text>
          </EmptyPlaceholder>
        </Box>
      ) : (
        <>
          <ImportPreview importer={importer} />
          <DialogFooter>
            <Button variant="default" visibleFrom="xs" onClick={onClose}>
              {t('common.cancel')}
            </Button>
            <Button
              disabled={!importer.canSave}
              loading={importer.isSaving}
              onClick={importer.saveItems}>
              {importer.saveLabel}
            </Button>
          </DialogFooter>
        </>
      )}
    </Dialog>
  );
};

export default PriceImportDialog;
