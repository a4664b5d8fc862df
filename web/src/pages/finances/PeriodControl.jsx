import {Button} from '@mantine/core';
import {formatPeriod} from '@smetka/core/hooks/finances/financeTexts';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {shiftMonthPeriod} from '@smetka/domain/finance/periods';
import {CalendarDays, ChevronLeft, ChevronRight} from 'lucide-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import PeriodDialog from './PeriodDialog';
import classes from './finances.module.css';

const PeriodControl = ({period, onChange}) => {
  const {t} = useTranslation();
  const label = formatPeriod(period, useFormat());
  const [isOpen, setIsOpen] = useState(false);

  const handleSelect = selectedPeriod => {
    setIsOpen(false);
    onChange(selectedPeriod);
  };
  const renderArrow = (Icon, arrowLabel, monthCount) =>
    period.month && (
      <Button
        variant="default"
        px={12}
        aria-label={arrowLabel}
        onClick={() => onChange(shiftMonthPeriod(period, monthCount))}>
        <Icon size={18} />
      </Button>
    );

  return (
    <>
      <Button.Group className={classes.periodControl}>
        {renderArrow(ChevronLeft, t('finances.period.previousMonth'), -1)}
        <Button
          variant="default"
          flex="1 0 auto"
          miw={176}
          px={12}
          leftSection={<CalendarDays size={18} />}
          aria-label={t('finances.period.button', {period: label})}
          onClick={() => setIsOpen(true)}>
          {label}
        </Button>
        {renderArrow(ChevronRight, t('finances.period.nextMonth'), 1)}
      </Button.Group>
      {isOpen && (
        <PeriodDialog
          period={period}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default PeriodControl;
