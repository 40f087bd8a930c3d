import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { rowStyles } from '../../components/rowStyles';
import { Typography } from '../../components/Typography';
import { useAppStores } from '../../hooks/useAppStores';
import { getCreatedTimestamp, type Inspection } from '../../models/inspection';
import { formatScreenTimestamp } from '../../utils/timestampFormat';

export const InspectionFacts = observer(function InspectionFacts({
  inspection,
}: {
  readonly inspection: Inspection;
}): ReactElement {
  const { settings } = useAppStores().preferences;
  const facts = {
    Location: inspection.locationLabel,
    Note: inspection.note,
    Created: formatScreenTimestamp(getCreatedTimestamp(inspection), settings),
  };
  return (
    <Card>
      {Object.entries(facts).map(
        ([label, value]) =>
          value !== null && (
            <View key={label} accessible style={rowStyles.row}>
              <View style={rowStyles.content}>
                <Typography variant="detail" color="textSecondary">
                  {label}
                </Typography>
                <Typography>{value}</Typography>
              </View>
            </View>
          ),
      )}
    </Card>
  );
});
