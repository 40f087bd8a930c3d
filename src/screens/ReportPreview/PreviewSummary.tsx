import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Typography } from '../../components/Typography';
import type { ReportPreview } from '../../report/reportTypes';
import { formatByteSize, formatCount } from '../../utils/quantityFormat';

function describeContents({ pages }: ReportPreview): string {
  const pairCount = pages.filter((page) => page.baselinePhoto).length;
  const photoCount = pages.length - pairCount;
  const [pairs, photos] = [
    formatCount(pairCount, 'pair'),
    formatCount(photoCount, 'photo'),
  ];
  if (pairCount === 0) {
    return `Cover and ${photos}`;
  }
  return photoCount === 0
    ? `Cover and ${pairs}`
    : `Cover, ${pairs} and ${photos}`;
}

export function PreviewSummary({
  preview,
}: {
  readonly preview: ReportPreview;
}): ReactElement {
  const { pages, estimatedByteSize, skippedPhotoCount } = preview;
  return (
    <>
      <View accessible aria-live="polite">
        <Typography variant="title">
          {formatCount(pages.length + 1, 'page')}
        </Typography>
        <Typography variant="detail" color="textSecondary">
          {`${describeContents(preview)} · about ${formatByteSize(estimatedByteSize)}`}
        </Typography>
      </View>
      {skippedPhotoCount > 0 && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title={`${formatCount(skippedPhotoCount, 'photo')} will be skipped`}
          message={`${skippedPhotoCount === 1 ? 'Its file is' : 'Their files are'} missing. The cover says so.`}
        />
      )}
      {preview.isTooLargeForEmail && (
        <Notice
          tone="accent"
          icon="mail-outline"
          title="Too large for email"
          message="Even with small photos, most mail services will refuse it. Share it through cloud storage or a messaging app."
        />
      )}
    </>
  );
}
