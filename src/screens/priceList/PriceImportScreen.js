import {usePriceImport} from '@smetka/core/hooks/priceList/usePriceImport';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  CheckboxRow,
  ChipGroup,
  EmptyPlaceholder,
  Notice,
  ThemedText,
} from '~components/Common';
import {
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenList,
} from '~components/Layout';
import ImportFileCard from './ImportFileCard';
import ImportRow from './ImportRow';

const ImportSummary = ({importer}) => {
  const {t} = useTranslation();
  const {status, errorText, retryRequest, updateLabel, noteText, tab} =
    importer;
  return (
    <>
      {errorText && (
        <Notice
          icon={retryRequest ? CloudOff : CircleAlert}
          tone={retryRequest ? 'neutral' : 'danger'}
          text={errorText}
          actionLabel={retryRequest && t('common.retry')}
          onPress={retryRequest}
        />
      )}
      {status === 'unmapped' && (
        <Notice icon={CircleAlert} text={t('priceList.import.unmapped')} />
      )}
      <ImportFileCard importer={importer} />
      {updateLabel && (
        <CheckboxRow
          label={updateLabel}
          isChecked={importer.shouldUpdate}
          onChange={importer.setShouldUpdate}
        />
      )}
      {noteText !== '' && (
        <ThemedText variant="caption" color="secondaryText">
          {noteText}
        </ThemedText>
      )}
      {tab && (
        <ChipGroup
          options={importer.tabOptions}
          value={tab}
          onChange={importer.setTab}
        />
      )}
    </>
  );
};

const PriceImportScreen = ({navigation}) => {
  const {t} = useTranslation();
  const importer = usePriceImport({onClose: () => navigation.goBack()});
  const {status, rows} = importer;
  const isLoading = status === 'loading';
  const introduction = (
    <EmptyPlaceholder
      icon={FileSpreadsheet}
      title={t('priceList.import.introTitle')}
      message={t('priceList.import.introMessage')}>
      <ThemedText variant="caption" color="secondaryText" align="center">
        {importer.limitText}
      </ThemedText>
    </EmptyPlaceholder>
  );

  return (
    <Screen>
      <ScreenHeader hasBackButton title={t('priceList.import.title')} />
      <ScreenList
        canRefresh={false}
        data={rows}
        keyExtractor={row => row.id}
        renderItem={({item, index}) => (
          <ImportRow
            row={item}
            isFirst={index === 0}
            isLast={index === rows.length - 1}
          />
        )}
        header={
          status === 'idle' ? (
            introduction
          ) : (
            <ImportSummary importer={importer} />
          )
        }
      />
      <ScreenFooter>
        {status === 'idle' || status === 'failed' ? (
          <ActionButton
            label={t('priceList.import.pickFile')}
            onPress={importer.pickFile}
          />
        ) : (
          <ActionButton
            label={
              isLoading ? t('priceList.import.reading') : importer.saveLabel
            }
            isLoading={isLoading || importer.isSaving}
            isDisabled={!isLoading && !importer.canSave}
            onPress={importer.saveItems}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
};

export default PriceImportScreen;
