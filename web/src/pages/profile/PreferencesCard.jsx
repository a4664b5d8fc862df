import {Group, Stack, Text} from '@mantine/core';
import {usePreferences} from '@smetka/core/hooks/profile/usePreferences';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import ChipGroup from '../../components/ChipGroup';

const PreferencesCard = () => {
  const {t} = useTranslation();
  const preferences = usePreferences();
  return (
    <Card title={t('account.preferences.title')}>
      <Stack gap="sm">
        {preferences.map(({name, ...chipGroupProps}) => (
          <Group key={name} justify="space-between" gap="0.375rem 1rem">
            <Text flex="1 1 14rem">{chipGroupProps.label}</Text>
            <ChipGroup {...chipGroupProps} />
          </Group>
        ))}
      </Stack>
    </Card>
  );
};

export default PreferencesCard;
