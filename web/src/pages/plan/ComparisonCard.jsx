import {VisuallyHidden} from '@mantine/core';
import {getComparisonRows} from '@smetka/core/hooks/plan/planFeatures';
import {CircleCheck, Minus} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import classes from './ProPage.module.css';

const ComparisonCard = () => {
  const {t} = useTranslation();

  const renderValue = value => {
    if (typeof value === 'string') {
      return value;
    }
    return value ? (
      <CircleCheck
        role="img"
        aria-label={t('billing.comparison.included')}
        size={20}
        color="var(--color-success)"
      />
    ) : (
      <Minus
        role="img"
        aria-label={t('billing.comparison.excluded')}
        size={20}
        color="var(--color-control-border)"
      />
    );
  };

  return (
    <Card title={t('billing.comparison.title')}>
      <table className={classes.comparison}>
        <thead>
          <tr>
            <th scope="col">
              <VisuallyHidden>{t('billing.comparison.feature')}</VisuallyHidden>
            </th>
            <th scope="col">{t('plan.free')}</th>
            <th scope="col">{t('plan.pro')}</th>
          </tr>
        </thead>
        <tbody>
          {getComparisonRows(t).map(({label, free, pro}) => (
            <tr key={label}>
              <th scope="row">{label}</th>
              <td>{renderValue(free)}</td>
              <td>{renderValue(pro)}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </Card>
  );
};

export default ComparisonCard;
