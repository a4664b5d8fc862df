import {getLeaveQuestion} from '@smetka/core/hooks/questions';
import {useFeedback} from '@smetka/core/hooks/useFeedback';
import {useTranslation} from 'react-i18next';
import NavigationBlocker from './NavigationBlocker';

/** Mount it while the order page's `section` has unsaved input. It asks before another section or page opens. */
const SectionLeaveGuard = ({section}) => {
  const {t} = useTranslation();
  const {confirmAction} = useFeedback();

  return (
    <NavigationBlocker
      confirmLeave={() => confirmAction(getLeaveQuestion(t))}
      isDiscardedBy={searchParams =>
        (searchParams.get('section') ?? 'workLines') !== section
      }
    />
  );
};

export default SectionLeaveGuard;
