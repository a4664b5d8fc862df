import {Button} from '@mantine/core';
import {Download} from 'lucide-react';
import {useTranslation} from 'react-i18next';

const ExportButton = ({onClick}) => {
  const {t} = useTranslation();
  return (
    <Button
      variant="default"
      leftSection={<Download size={18} />}
      aria-label={t('finances.csv.action')}
      title={t('finances.csv.action')}
      onClick={onClick}>
      CSV
    </Button>
  );
};

export default ExportButton;
