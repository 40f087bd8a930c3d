import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { MessagePage } from '../../components/MessagePage';
import { ReportIllustration } from '../../components/ReportIllustration';
import { ScreenFrame } from '../../components/ScreenFrame';

interface NothingToReportPageProps {
  readonly title: string;
  readonly message: string;
}

export function NothingToReportPage(
  texts: NothingToReportPageProps,
): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenFrame
      footer={
        <ActionButton
          label="Back to inspection"
          onPress={() => navigation.goBack()}
        />
      }
    >
      <MessagePage illustration={<ReportIllustration />} {...texts} />
    </ScreenFrame>
  );
}
