import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { MessagePage } from '../../components/MessagePage';
import { ReportIllustration } from '../../components/ReportIllustration';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAppStores } from '../../hooks/useAppStores';
import type { Report } from '../../models/report';
import { space } from '../../theme/metrics';
import { ReportActionsDialog } from './ReportActionsDialog';
import { ReportCard } from './ReportCard';

export const ReportsScreen = observer(function ReportsScreen(): ReactElement {
  const reports = useAppStores().reports.newestFirst;
  const [selectedReport, setSelectedReport] = useState<Report | null>(null);
  return (
    <ScreenFrame>
      {reports.length === 0 ? (
        <MessagePage
          illustration={<ReportIllustration />}
          title="Reports you generate appear here"
          message="Open an inspection and tap Generate report. Each PDF stays here, ready to share or print."
        />
      ) : (
        <FlatList
          data={reports}
          keyExtractor={({ id }) => id}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <ReportCard report={item} onPress={setSelectedReport} />
          )}
        />
      )}
      {selectedReport && reports.includes(selectedReport) && (
        <ReportActionsDialog
          report={selectedReport}
          onClose={() => setSelectedReport(null)}
        />
      )}
    </ScreenFrame>
  );
});

const styles = StyleSheet.create({
  list: { gap: space.md, padding: space.lg, paddingTop: space.sm },
});
