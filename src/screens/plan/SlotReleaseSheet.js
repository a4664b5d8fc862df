import {useSlotRelease} from '@smetka/core/hooks/plan/useSlotRelease';
import {Fragment} from 'react';
import {View} from 'react-native';
import {ActionButton, Divider, ListRow, ThemedText} from '~components/Common';
import {BottomSheet} from '~components/Layout';

const SlotReleaseSheet = ({table, onReleased, onClose}) => {
  const {title, hint, actionLabel, rows, releaseSlot, bulkAction} =
    useSlotRelease(table, onReleased);
  return (
    <BottomSheet
      title={title}
      footer={bulkAction && <ActionButton {...bulkAction} />}
      onClose={onClose}>
      <ThemedText color="secondaryText">{hint}</ThemedText>
      <View>
        {rows.map(({record, ...texts}) => (
          <Fragment key={record.id}>
            <Divider />
            <ListRow
              {...texts}
              control={
                <ActionButton
                  isCompact
                  variant="secondary"
                  label={actionLabel}
                  aria-label={`${actionLabel}: ${texts.title}`}
                  onPress={() => releaseSlot(record)}
                />
              }
            />
          </Fragment>
        ))}
      </View>
    </BottomSheet>
  );
};

export default SlotReleaseSheet;
