import { StyleSheet, View } from 'react-native';

import type { Cat } from '../cats/cat';
import { AppText } from '../components/AppText';
import { Divider } from '../components/Divider';
import { IconButton } from '../components/IconButton';
import { SectionHeader } from '../components/SectionHeader';
import { SwipeableRow } from '../components/SwipeableRow';
import { useIsCatEditable } from '../premium/useGates';
import { useToday } from '../services/useToday';
import { GUTTER } from '../theme/tokens';
import { formatShortDate } from '../utils/dateFormat';
import { openReport } from './openReport';
import { formatPeriod } from './periodText';
import type { Report } from './reportRepository';
import { useReportActions } from './useReportActions';

export function ReportList({ cat, reports }: { cat: Cat; reports: readonly Report[] }) {
  const today = useToday();
  const isEditable = useIsCatEditable(cat);
  const { shareReport, confirmAndDelete } = useReportActions(cat.name);
  return (
    <>
      <SectionHeader title="Earlier reports" />
      {reports.length === 0 && (
        <AppText color="textMuted" style={styles.emptyText}>
          None yet. Each report is kept here to open or share again.
        </AppText>
      )}
      {reports.map((report, index) => {
        const period = formatPeriod({ from: report.fromDate, to: report.toDate });
        return (
          <View key={report.id}>
            {index > 0 && <Divider />}
            <SwipeableRow
              title={period}
              subtitle={`Made ${report.createdDate === today ? 'today' : formatShortDate(report.createdDate, today)}`}
              onPress={() => openReport(report.id)}
              action={
                <IconButton
                  icon="share-outline"
                  color="primary"
                  label={`Share report for ${period}`}
                  onPress={() => shareReport(report)}
                />
              }
              deleteLabel={`Delete report for ${period}`}
              onDelete={isEditable ? () => confirmAndDelete(report) : undefined}
            />
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ emptyText: { paddingHorizontal: GUTTER } });
