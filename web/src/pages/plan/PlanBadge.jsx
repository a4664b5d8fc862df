import {usePlanStatus} from '@smetka/core/hooks/plan/usePlanStatus';
import {Crown} from 'lucide-react';
import StatusBadge from '../../components/StatusBadge';

const PlanBadge = () => {
  const {isPro, label} = usePlanStatus();
  return (
    <StatusBadge label={label} {...(isPro && {tone: 'warning', icon: Crown})} />
  );
};

export default PlanBadge;
