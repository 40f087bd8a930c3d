import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { MessagePage } from '../../components/MessagePage';
import { ReportIllustration } from '../../components/ReportIllustration';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useGoBack } from '../../hooks/useGoBack';

interface NothingToReportPageProps {
  readonly title: string;
  readonly message: string;
}

export function NothingToReportPage(
  texts: NothingToReportPageProps,
): ReactElement {
  const goBack = useGoBack();
  return (
    <ScreenFrame
      footer={<ActionButton label="Back to inspection" onPress={goBack} />}
    >
      <MessagePage illustration={<ReportIllustration />} {...texts} />
    </ScreenFrame>
  );
}
