import {Children, Fragment} from 'react';
import {StyleSheet} from 'react-native';
import Card from './Card';
import Divider from './Divider';

/** A card of a few rows with dividers. A virtualized list wraps each row in CardSegment instead. */
const ListCard = ({children, style, ...cardProps}) => (
  <Card {...cardProps} style={[styles.card, style]}>
    {Children.toArray(children).map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({card: {paddingVertical: 2}});

export default ListCard;
