import {useCalendarDays} from '@smetka/core/hooks/calendar/useCalendar';
import {useFormat} from '@smetka/core/hooks/useFormat';
import {StyleSheet, View} from 'react-native';
import CurrentTimeLine from './CurrentTimeLine';
import DayColumn from './DayColumn';
import VisitBlock from './VisitBlock';
import {GRID_HEIGHT, layOutBlocks} from './gridGeometry';

/** The day columns and the visits of the dates in `range`. */
const GridPage = ({range, columnWidth, draggedVisitId, actions}) => {
  const {today} = useFormat();
  const days = useCalendarDays(range);
  const todayIndex = days.findIndex(({date}) => date === today);
  return (
    <View style={styles.page}>
      {days.map(({date}) => (
        <DayColumn key={date} date={date} onPressSlot={actions.addVisit} />
      ))}
      {layOutBlocks(days, columnWidth).map(block => (
        <VisitBlock
          key={block.key}
          block={block}
          isDragged={block.row.id === draggedVisitId}
          onPress={actions.openVisit}
        />
      ))}
      {todayIndex !== -1 && (
        <CurrentTimeLine left={todayIndex * columnWidth} width={columnWidth} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  page: {height: GRID_HEIGHT, flexDirection: 'row'},
});

export default GridPage;
