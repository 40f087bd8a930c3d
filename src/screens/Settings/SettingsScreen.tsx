import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { rowStyles } from '../../components/rowStyles';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScrollingContent } from '../../components/ScrollingContent';
import { SegmentedRow } from '../../components/SegmentedRow';
import { ToggleRow } from '../../components/ToggleRow';
import { TouchTarget } from '../../components/TouchTarget';
import { Typography } from '../../components/Typography';
import { useAppStores } from '../../hooks/useAppStores';
import { space } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { DeleteAllDialog } from './DeleteAllDialog';
import { LiveTimestamp } from './LiveTimestamp';
import { StorageRow } from './StorageRow';

export const SettingsScreen = observer(function SettingsScreen(): ReactElement {
  const palette = usePalette();
  const { preferences, device } = useAppStores();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return (
    <ScreenFrame>
      <ScrollingContent reachesHomeBar>
        <Card>
          <LiveTimestamp />
          <SegmentedRow
            label="Date format"
            options={[
              { value: false, label: '12 h' },
              { value: true, label: '24 h' },
            ]}
            value={preferences.settings.clock24h}
            onChange={(clock24h) => preferences.updateSettings({ clock24h })}
          />
          <ToggleRow
            label="Show UTC offset"
            description="Makes the time clear in any country."
            isOn={preferences.settings.showOffset}
            onChange={(showOffset) =>
              preferences.updateSettings({ showOffset })
            }
          />
        </Card>
        <Notice
          tone="success"
          icon="shield-checkmark-outline"
          title="All data stays on this device"
          message="No account, no tracking, nothing uploaded. Your photos are left out of cloud backups too, so share a report to keep a copy somewhere else."
        />
        <Card>
          <StorageRow />
          <TouchTarget
            aria-label="Delete all data"
            onPress={() => setIsConfirmingDeletion(true)}
            style={rowStyles.row}
          >
            <Icon name="trash-outline" color="error" />
            <Typography variant="bodyStrong" color="error">
              Delete all data
            </Typography>
          </TouchTarget>
        </Card>
        <View style={styles.about}>
          <BrandMark size={40} cornerColor={palette.text} />
          <Typography variant="heading">Asfound</Typography>
          <Typography variant="detail" color="textSecondary">
            {`Version ${device.getAppVersion()}`}
          </Typography>
        </View>
      </ScrollingContent>
      {isConfirmingDeletion && (
        <DeleteAllDialog onClose={() => setIsConfirmingDeletion(false)} />
      )}
    </ScreenFrame>
  );
});

const styles = StyleSheet.create({
  about: { alignItems: 'center', gap: space.xs, marginTop: space.lg },
});
