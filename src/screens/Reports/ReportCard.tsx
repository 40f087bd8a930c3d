import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { describeReportSize } from '../../components/reportTexts';
import { rowStyles } from '../../components/rowStyles';
import { TouchTarget } from '../../components/TouchTarget';
import { Typography } from '../../components/Typography';
import { useAppStores } from '../../hooks/useAppStores';
import { getGeneratedTimestamp, type Report } from '../../models/report';
import { userMessages } from '../../stores/userMessages';
import { space } from '../../theme/metrics';
import { formatScreenTimestamp } from '../../utils/timestampFormat';
import { useReportTitle } from './useReportTitle';

interface ReportCardProps {
  readonly report: Report;
  readonly onPress: (report: Report) => void;
}

export const ReportCard = observer(function ReportCard({
  report,
  onPress,
}: ReportCardProps): ReactElement {
  const { reports, preferences } = useAppStores();
  useFocusEffect(
    useCallback(() => {
      void reports.checkFile(report);
    }, [report, reports]),
  );
  const title = useReportTitle(report);
  const isMissing = reports.isFileMissing(report);
  const size = isMissing
    ? userMessages.fileMissing
    : describeReportSize(report);
  const generatedAt = formatScreenTimestamp(
    getGeneratedTimestamp(report),
    preferences.settings,
  );
  return (
    <Card>
      <TouchTarget
        aria-label={`Report of ${title}, ${size}, ${generatedAt}`}
        onPress={() => onPress(report)}
        style={styles.card}
      >
        <View style={styles.header}>
          <IconTile
            icon={isMissing ? 'alert-circle-outline' : 'document-text-outline'}
            tone={isMissing ? 'error' : 'accent'}
          />
          <View style={rowStyles.content}>
            <Typography variant="heading" numberOfLines={2}>
              {title}
            </Typography>
            <Typography
              variant={isMissing ? 'detailStrong' : 'detail'}
              color={isMissing ? 'error' : 'textSecondary'}
            >
              {size}
            </Typography>
          </View>
        </View>
        <View style={styles.details}>
          <Typography variant="monoCaption">{report.fileName}</Typography>
          <Typography variant="caption" color="textSecondary">
            {`Generated ${generatedAt}`}
          </Typography>
        </View>
      </TouchTarget>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, padding: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  details: { gap: 2 },
});
