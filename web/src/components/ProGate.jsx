import {Button} from '@mantine/core';
import {selectIsPro} from '@smetka/core/redux/selectors/planSelectors';
import {Crown} from 'lucide-react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Link} from 'react-router';
import Card from './Card';
import EmptyPlaceholder from './EmptyPlaceholder';

/** Renders `children` on Pro. On the free plan, `title` and `message` say what Pro adds. */
const ProGate = ({title, message, children}) => {
  const {t} = useTranslation();
  const isPro = useSelector(selectIsPro);
  if (isPro) {
    return children;
  }
  return (
    <Card>
      <EmptyPlaceholder icon={Crown} title={title} message={message}>
        <Button component={Link} to="/pro" color="accent">
          {t('common.aboutPro')}
        </Button>
      </EmptyPlaceholder>
    </Card>
  );
};

export default ProGate;
