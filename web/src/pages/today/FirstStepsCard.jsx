import {Anchor} from '@mantine/core';
import {useFirstSteps} from '@smetka/core/hooks/today/useFirstSteps';
import {ChevronRight, List, UserPen} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {useNavigate} from 'react-router';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import BusinessDetailsModal from '../documents/BusinessDetailsModal';

const STEP_ICONS = {prices: List, business: UserPen};

const FirstStepsCard = ({onOpenEditor}) => {
  const {t} = useTranslation();
  const navigate = useNavigate();
  const {steps, hideSteps} = useFirstSteps({
    onOpenPriceList: () => navigate('/price-list'),
    onOpenBusinessDetails: () => onOpenEditor(BusinessDetailsModal),
  });
  if (steps.length === 0) {
    return null;
  }
  return (
    <Card
      isFlush
      title={t('today.steps.title')}
      action={
        <Anchor
          component="button"
          size="sm"
          fw={600}
          c="warning"
          onClick={hideSteps}>
          {t('today.steps.hide')}
        </Anchor>
      }>
      {steps.map(({key, onPress, ...rowProps}) => (
        <ListRow
          key={key}
          icon={STEP_ICONS[key]}
          trailing={<ChevronRight size={18} />}
          onClick={onPress}
          {...rowProps}
        />
      ))}
    </Card>
  );
};

export default FirstStepsCard;
