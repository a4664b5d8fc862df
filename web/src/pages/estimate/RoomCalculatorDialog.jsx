import {
  Button,
  CloseButton,
  Group,
  Input,
  Stack,
  Text,
  TextInput,
} from '@mantine/core';
import {useRoomCalculator} from '@smetka/core/hooks/estimate/useRoomCalculator';
import {Plus} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Dialog from '../../components/Dialog';

const renderError = text =>
  text && (
    <Input.Error role="alert" size="md">
      {text}
    </Input.Error>
  );

/** The columns are too narrow for an error, so the first error goes under the row. */
const DimensionRow = ({fields, isOpening, children}) => (
  <Stack gap={6}>
    <Group gap="xs" align="end" wrap="nowrap">
      {fields.map(({name, label, value, errorText, onChange}, index) => (
        <TextInput
          key={name}
          data-autofocus
          autoFocus={isOpening && index === 0 && value === ''}
          flex={1}
          label={label}
          inputMode="decimal"
          autoComplete="off"
          value={value}
          error={Boolean(errorText)}
          onChange={event => onChange(event.target.value)}
        />
      ))}
      {children}
    </Group>
    {renderError(fields.find(field => field.errorText)?.errorText)}
  </Stack>
);

/** `onSelect` receives the chosen `{qty, unit}`. */
const RoomCalculatorDialog = ({orderId, onSelect, onClose}) => {
  const {t} = useTranslation();
  const calculator = useRoomCalculator(orderId);
  return (
    <Dialog title={t('estimate.room.title')} onClose={onClose}>
      <Stack gap="sm">
        <DimensionRow fields={calculator.fields} />
        {calculator.openings.map(({id, fields, removeOpening}) => (
          <DimensionRow key={id} isOpening fields={fields}>
            <CloseButton
              size={42}
              iconSize={20}
              aria-label={t('estimate.room.removeOpening')}
              onClick={removeOpening}
            />
          </DimensionRow>
        ))}
        {renderError(calculator.openingsErrorText)}
        <Button
          variant="subtle"
          size="compact-md"
          mr="auto"
          leftSection={<Plus size={16} />}
          onClick={calculator.addOpening}>
          {t('estimate.room.addOpening')}
        </Button>
        <Text size="sm" c="dimmed">
          {t('estimate.room.hint')}
        </Text>
        {calculator.results.map(result => (
          <Button
            key={result.key}
            variant="default"
            justify="space-between"
            rightSection={result.text}
            disabled={!result.qty}
            onClick={() => onSelect(result)}>
            {result.label}
          </Button>
        ))}
      </Stack>
    </Dialog>
  );
};

export default RoomCalculatorDialog;
