import {useProfitVisibility} from '@smetka/core/hooks/useProfitVisibility';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Card, IconLabel} from '~components/Common';

/** The first lines of the owner's notes; a press shows all. Renders nothing while `isProfitHidden` is set. */
const OrderNotes = ({notes}) => {
  const {isProfitHidden} = useProfitVisibility();
  const [isExpanded, setIsExpanded] = useState(false);
  if (notes === '' || isProfitHidden) {
    return null;
  }
  return (
    <Card
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.card}>
      <IconLabel
        icon={StickyNote}
        text={notes}
        numberOfLines={isExpanded ? undefined : 2}
      />
    </Card>
  );
};

const styles = StyleSheet.create({card: {paddingVertical: 13}});

export default OrderNotes;
