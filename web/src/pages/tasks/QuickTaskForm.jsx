import {Button, Group, TextInput} from '@mantine/core';
import {nameSchema} from '@smetka/core/forms/fieldSchemas';
import {useErrorText} from '@smetka/core/hooks/useErrorText';
import {Plus} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import SectionLeaveGuard from '../../components/SectionLeaveGuard';

/** Adds a task by its title alone. `onAdd(title)` resolves with an error code, or null. */
const QuickTaskForm = ({onAdd}) => {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const [{text, errorCode}, setDraft] = useState({text: ''});

  const handleSubmit = async event => {
    event.preventDefault();
    const {data: title, error} = nameSchema.safeParse(text);
    if (error) {
      setDraft({text, errorCode: error.issues[0].message});
      return;
    }
    // Cleared before the save ends, so that the next title can be typed at once.
    setDraft({text: ''});
    if (await onAdd(title)) {
      setDraft(draft => ({text: `${title} ${draft.text}`.trim()}));
    }
  };

  return (
    <Group
      component="form"
      gap="xs"
      wrap="nowrap"
      align="flex-start"
      flex="1 1 18rem"
      onSubmit={handleSubmit}>
      <TextInput
        flex={1}
        autoComplete="off"
        aria-label={t('tasks.newTitle')}
        placeholder={t('tasks.newTitle')}
        leftSection={<Plus size={18} />}
        value={text}
        error={errorCode && getErrorText(errorCode)}
        onChange={event => setDraft({text: event.target.value})}
      />
      {text !== '' && <Button type="submit">{t('common.add')}</Button>}
      {text !== '' && <SectionLeaveGuard section="tasks" />}
    </Group>
  );
};

export default QuickTaskForm;
