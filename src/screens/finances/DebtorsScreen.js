import {useDebtors} from '@smetka/core/hooks/finances/useDebtors';
import {SPACING} from '@smetka/core/tokens';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  EmptyPlaceholder,
  IconButton,
  MetricRow,
  MetricTile,
  ProGate,
  SectionTitle,
  SyncNotice,
} from '~components/Common';
import {Screen, ScreenHeader, ScreenList} from '~components/Layout';
import DebtCard from './DebtCard';

const DebtorsScreen = () => {
  const {t} = useTranslation();
  const {rows, metrics, isEmpty, exportDebts} = useDebtors();

  // Due debts come first, so a heading precedes each change of `isDue`.
  const renderRow = ({item: row, index}) => (
    <>
      {row.debt.isDue !== rows[index - 1]?.debt.isDue && (
        <View style={styles.heading}>
          <SectionTitle
            title={t(
              row.debt.isDue
                ? 'finances.debtors.due'
                : 'finances.debtors.expected',
            )}
          />
        </View>
      )}
      <DebtCard row={row} />
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        hasBackButton
        title={t('finances.debtors.title')}
        actions={
          rows.length > 0 && (
            <IconButton
              icon={Download}
              variant="header"
              label={t('finances.csv.action')}
              onPress={exportDebts}
            />
          )
        }
      />
      <ScreenList
        data={rows}
        keyExtractor={row => row.id}
        renderItem={renderRow}
        header={
          <ProGate
            title={t('finances.debtors.lockedTitle')}
            message={t('finances.debtors.lockedMessage')}>
            <SyncNotice />
            {isEmpty ? (
              <EmptyPlaceholder
                icon={CircleCheck}
                tone="success"
                title={t('finances.debtors.emptyTitle')}
                message={t('finances.debtors.emptyMessage')}
              />
            ) : (
              <MetricRow>
                {metrics.map(({key, label, value, tone, caption}) => (
                  <MetricTile
                    key={key}
                    accessible
                    testID={`debts-${key}`}
                    label={label}
                    value={value}
                    valueColor={tone}
                    caption={caption}
                  />
                ))}
              </MetricRow>
            )}
          </ProGate>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({heading: {marginBottom: SPACING.cardGap}});

export default DebtorsScreen;
