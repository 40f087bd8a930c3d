import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { MessagePage } from '../../components/MessagePage';
import { ReportIllustration } from '../../components/ReportIllustration';
import {
  describeReportSize,
  SEND_TODAY_ADVICE,
} from '../../components/reportTexts';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Typography } from '../../components/Typography';
import { useAppStores } from '../../hooks/useAppStores';
import type { Report } from '../../models/report';
import type { StackNavigation } from '../../navigation/routes';
import { space } from '../../theme/metrics';

export function ReportSavedPage({
  report,
}: {
  readonly report: Report;
}): ReactElement {
  const navigation = useNavigation<StackNavigation>();
  const { reports } = useAppStores();
  return (
    <ScreenFrame
      footer={
        <ButtonRow>
          <ActionButton
            label="View reports"
            appearance="outline"
            onPress={() => navigation.popTo('Tabs', { screen: 'Reports' })}
          />
          <ActionButton
            label="Share"
            icon="share-outline"
            onPress={() => reports.shareReport(report)}
          />
        </ButtonRow>
      }
    >
      <MessagePage
        illustration={<ReportIllustration isComplete />}
        title="Report saved"
        message={SEND_TODAY_ADVICE}
      >
        <Card>
          <View style={styles.file}>
            <Typography variant="monoCaption" isCentered>
              {report.fileName}
            </Typography>
            <Typography variant="detail" color="textSecondary" isCentered>
              {describeReportSize(report)}
            </Typography>
          </View>
        </Card>
      </MessagePage>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  file: { gap: space.xs, padding: 14 },
});
