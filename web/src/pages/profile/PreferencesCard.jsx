import {Stack, Text} from '@mantine/core';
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
          <div key={name}>
            <Text size="sm" c="dimmed" mb={6}>
              {chipGroupProps.label}
            </Text>
            <ChipGroup {...chipGroupProps} />
          </div>
        ))}
      </Stack>
    </Card>
  );
};

export default PreferencesCard;
