import {Button, Group} from '@mantine/core';
import {useMediaQuery} from '@mantine/hooks';
import {useCalendar} from '@smetka/core/hooks/calendar/useCalendar';
import {getDefaultVisitStart} from '@smetka/domain/visits';
import {Plus} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import ChipGroup from '../../components/ChipGroup';
import PageHeader from '../../components/PageHeader';
import {useEditor} from '../../hooks/useEditor';
import CalendarGrid from './CalendarGrid';
import PeriodButtons from './PeriodButtons';
import VisitModal from './VisitModal';
import {useCalendarSelection} from './useCalendarSelection';

const CalendarPage = () => {
  const {t} = useTranslation();
  const isNarrow = useMediaQuery('(width < 36em)', false, {
    getInitialValueInEffect: false,
  });
  const [selection, setSelection] = useCalendarSelection(
    isNarrow ? 'day' : 'week',
  );
  const calendar = useCalendar(selection, setSelection);
  const [editor, openEditor] = useEditor();

  const editVisit = props => openEditor(VisitModal, props);
  const addVisit = () =>
    editVisit({startsAt: getDefaultVisitStart(calendar.date)});

  return (
    <>
      <PageHeader
        title={calendar.title}
        subtitle={calendar.subtitle}
        actions={
          <>
            {isNarrow && <PeriodButtons calendar={calendar} isCompact />}
            <Button
              color="accent"
              leftSection={<Plus size={18} />}
              onClick={addVisit}>
              {t(isNarrow ? 'visits.add' : 'visits.editor.newTitle')}
            </Button>
          </>
        }
      />
      <Group justify="space-between" gap="xs">
        <ChipGroup
          label={t('calendar.viewLabel')}
          options={calendar.viewOptions}
          value={calendar.view}
          onChange={calendar.selectView}
        />
        {!isNarrow && <PeriodButtons calendar={calendar} />}
      </Group>
      <CalendarGrid calendar={calendar} onEditVisit={editVisit} />
      {editor}
    </>
  );
};

export default CalendarPage;
