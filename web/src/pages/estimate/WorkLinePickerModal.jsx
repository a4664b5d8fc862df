// Adds several price items at once, for a user who browses the price list instead of typing names.
import {Box, Button, Group} from '@mantine/core';
import {getSectionLabel} from '@smetka/core/hooks/estimate/estimateTexts';
import {useWorkLinePicker} from '@smetka/core/hooks/estimate/useWorkLinePicker';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {joinDetails} from '@smetka/domain/text';
import {FolderOpen} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import FilterSelect from '../../components/FilterSelect';
import FormModal from '../../components/FormModal';
import NoResults from '../../components/NoResults';
import SearchField from '../../components/SearchField';
import PickerTable from './PickerTable';

const TABLE_HEIGHT = '50dvh';

const preventSubmit = event => {
  if (event.key === 'Enter') {
    event.preventDefault();
  }
};

const WorkLinePickerModal = ({orderId, variant, section, onClose}) => {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  const picker = useWorkLinePicker({
    orderId,
    variant,
    section,
    onSaved: onClose,
  });
  const hasSelection = picker.quantitiesById.size > 0;
  return (
    <FormModal
      form={{
        ...picker.form,
        submitForm: hasSelection ? picker.addLines : onClose,
      }}
      title={t('estimate.addLines')}
      size={720}
      submitLabel={joinDetails([
        t('common.add'),
        hasSelection && formatAmount(picker.totalKopecks),
      ])}
      onClose={onClose}>
      <Group gap="xs">
        <SearchField
          flex="2 1 12rem"
          label={t('estimate.picker.search')}
          value={picker.query}
          onChange={picker.setQuery}
          onKeyDown={preventSubmit}
        />
        {picker.workTypes.length > 0 && (
          <FilterSelect
            flex="1 1 10rem"
            label={t('priceList.filter')}
            placeholder={t('priceList.allWorkTypes')}
            data={picker.workTypes}
            value={picker.workType}
            onChange={picker.setWorkType}
          />
        )}
        {picker.hasSections && (
          <Button
            variant="default"
            maw="14rem"
            title={t('estimate.picker.chooseSection')}
            leftSection={<FolderOpen size={18} />}
            onClick={picker.chooseSection}>
            {getSectionLabel(picker.section, t)}
          </Button>
        )}
      </Group>
      <Box mih={TABLE_HEIGHT} mx="-1rem">
        {picker.items.length > 0 ? (
          // The key resets the scroll position when the filter changes.
          <PickerTable
            key={`${picker.query}/${picker.workType}`}
            picker={picker}
            maxHeight={TABLE_HEIGHT}
          />
        ) : (
          <NoResults onReset={() => picker.setQuery('')} />
        )}
      </Box>
    </FormModal>
  );
};

export default WorkLinePickerModal;
