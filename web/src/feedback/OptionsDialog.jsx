import {Box, Text, UnstyledButton} from '@mantine/core';
import {Check} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Dialog from '../components/Dialog';
import classes from './feedback.module.css';

const OptionsDialog = ({title, message, options, onClose}) => {
  const {t} = useTranslation();
  const focusedOption =
    options.find(option => option.isSelected) ??
    options.find(option => !option.isDestructive);
  return (
    <Dialog
      title={title ?? t('web.chooseAction')}
      size={440}
      onClose={() => onClose(null)}>
      {message && (
        <Text className={classes.message} mb="sm">
          {message}
        </Text>
      )}
      {options.map(
        ({value, label, description, isSelected, isDestructive}, index) => (
          <UnstyledButton
            key={index}
            className={classes.option}
            aria-current={isSelected}
            mod={{autofocus: options[index] === focusedOption}}
            onClick={() => onClose(value)}>
            <Box miw={0}>
              <Text fw={500} c={isDestructive ? 'danger' : undefined}>
                {label}
              </Text>
              {description && (
                <Text size="sm" c="dimmed">
                  {description}
                </Text>
              )}
            </Box>
            {isSelected && <Check size={18} />}
          </UnstyledButton>
        ),
      )}
    </Dialog>
  );
};

export default OptionsDialog;
