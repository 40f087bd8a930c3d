import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { rowStyles } from '../../components/rowStyles';
import { TouchTarget } from '../../components/TouchTarget';
import { Typography } from '../../components/Typography';
import { space } from '../../theme/metrics';

const SUMMARY_DIGIT_COUNT = 16;

function groupDigits(digits: string): string {
  return digits.replace(/.{4}(?!$)/g, '$& ');
}

export function FingerprintRow({
  sha256,
}: {
  readonly sha256: string;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card>
      <TouchTarget
        aria-label="Fingerprint"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={rowStyles.row}
      >
        <Icon name="finger-print-outline" size={24} color="textSecondary" />
        <View style={rowStyles.content}>
          <Typography variant="detail" color="textSecondary">
            Fingerprint
          </Typography>
          <Typography variant="monoBody">
            {groupDigits(sha256.slice(0, SUMMARY_DIGIT_COUNT))}
          </Typography>
        </View>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={18}
          color="textSecondary"
        />
      </TouchTarget>
      {isExpanded && (
        <View style={styles.explanation}>
          <Typography variant="detail">
            A code worked out from this photo's file when you took it (its
            SHA-256). Any change to the file gives a different code. Reports
            print it, so someone who has the original can check that it is the
            same photo.
          </Typography>
          <Typography variant="monoCaption" color="textSecondary" selectable>
            {groupDigits(sha256)}
          </Typography>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: space.sm, padding: 14 },
});
