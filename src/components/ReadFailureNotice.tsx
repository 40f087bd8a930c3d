import type { ReactElement } from 'react';
import { ActionButton } from './ActionButton';
import { Notice } from './Notice';

interface ReadFailureNoticeProps {
  readonly title: string;
  readonly onRetry: () => Promise<void>;
}

export function ReadFailureNotice({
  title,
  onRetry,
}: ReadFailureNoticeProps): ReactElement {
  return (
    <Notice
      tone="error"
      icon="alert-circle-outline"
      title={title}
      message="Nothing was deleted."
      action={
        <ActionButton
          label="Try again"
          appearance="outline"
          isCompact
          onPress={onRetry}
        />
      }
    />
  );
}
