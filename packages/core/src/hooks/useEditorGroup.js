import {EMPTY_ORDER_GROUP} from '@smetka/domain/orderGroup';
import {buildRecord} from '@smetka/domain/tables';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {selectOrderGroup} from '../redux/selectors/recordSelectors.js';

/** Returns the OrderGroup for an editor. When the order is deleted elsewhere, the editor keeps its input and saving reports it. */
export function useEditorGroup(orderId) {
  const group = useSelector(state => selectOrderGroup(state, orderId));
  const [openedGroup] = useState(
    () =>
      group ?? {
        ...EMPTY_ORDER_GROUP,
        order: buildRecord('orders', {id: orderId}),
      },
  );
  return group ?? openedGroup;
}
