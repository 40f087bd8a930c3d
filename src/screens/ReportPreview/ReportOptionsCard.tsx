import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SegmentedRow } from '../../components/SegmentedRow';
import { ToggleRow } from '../../components/ToggleRow';
import type { ReportOptions } from '../../models/report';
import { DISABLED_OPACITY } from '../../theme/metrics';

interface ReportOptionsCardProps {
  readonly options: ReportOptions;
  readonly hasTips: boolean;
  readonly hasBaseline: boolean;
  readonly isDisabled: boolean;
  readonly onChange: (change: Partial<ReportOptions>) => void;
}

export function ReportOptionsCard({
  options,
  hasTips,
  hasBaseline,
  isDisabled,
  onChange,
}: ReportOptionsCardProps): ReactElement {
  return (
    <View aria-hidden={isDisabled} style={isDisabled && styles.disabled}>
      <Card>
        {hasBaseline && (
          <SegmentedRow
            label="Layout"
            options={[
              { value: 'single', label: 'One photo a page' },
              { value: 'paired', label: 'Before and after' },
            ]}
            value={options.layout}
            onChange={(layout) => onChange({ layout })}
          />
        )}
        <ToggleRow
          label="Include captions"
          isOn={options.includeCaptions}
          onChange={(includeCaptions) => onChange({ includeCaptions })}
        />
        {hasTips && (
          <SegmentedRow
            label="Page order"
            options={[
              { value: 'time', label: 'Capture time' },
              { value: 'tip', label: 'By tip' },
            ]}
            value={options.order}
            onChange={(order) => onChange({ order })}
          />
        )}
        <SegmentedRow
          label="Photo size"
          options={[
            { value: 'email', label: 'Fit for email' },
            { value: 'high', label: 'High detail' },
          ]}
          value={options.photoSize}
          onChange={(photoSize) => onChange({ photoSize })}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
});
