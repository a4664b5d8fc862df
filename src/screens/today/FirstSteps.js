import {useNavigation} from '@react-navigation/native';
import {useFirstSteps} from '@smetka/core/hooks/today/useFirstSteps';
import List from 'lucide-react-native/icons/list';
import UserPen from 'lucide-react-native/icons/user-pen';
import {useTranslation} from 'react-i18next';
import {IconTile, ListCard, ListRow, SectionTitle} from '~components/Common';

const STEP_ICONS = {prices: List, business: UserPen};

const FirstSteps = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {steps, hideSteps} = useFirstSteps({
    onOpenPriceList: () => navigation.navigate('PriceList'),
    onOpenBusinessDetails: () => navigation.navigate('BusinessDetails'),
  });
  if (steps.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title={t('today.steps.title')}
        action={{label: t('today.steps.hide'), onPress: hideSteps}}
      />
      <ListCard>
        {steps.map(({key, tone, ...rowProps}) => (
          <ListRow
            key={key}
            leading={<IconTile icon={STEP_ICONS[key]} tone={tone} />}
            hasChevron
            {...rowProps}
          />
        ))}
      </ListCard>
    </>
  );
};

export default FirstSteps;
