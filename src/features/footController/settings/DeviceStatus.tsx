import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Icon, ListRow, TextButton } from '../../../components';
import type { MidiDevice } from '../../../platform/midi';
import { sizes, spacing } from '../../../theme';
import { useBluetoothError, useConnectionState, useFootControllerService } from '../contexts';
import { OpenSettingsButton } from './OpenSettingsButton';

/** The paired pedal and, while it is not connected, the cause. */
export function DeviceStatus({ device }: { device: MidiDevice }): ReactElement {
  const { t } = useTranslation();
  const { forgetDevice } = useFootControllerService();
  const connectionState = useConnectionState();
  const bluetoothError = useBluetoothError();
  const isConnected = connectionState === 'connected';

  return (
    <>
      <ListRow
        title={device.name ?? t('footController.unnamedDevice')}
        subtitle={
          bluetoothError === 'off'
            ? t('footController.states.off.title')
            : t(`footController.connection.${connectionState}`)
        }
        leading={<Icon source={isConnected ? Bluetooth : BluetoothOff} />}
        trailing={<TextButton label={t('footController.forget')} onPress={forgetDevice} />}
      />
      {!isConnected && (
        <Banner
          tone="error"
          message={
            bluetoothError
              ? t(`footController.states.${bluetoothError}.message`)
              : t('footController.reconnecting')
          }
        />
      )}
      {bluetoothError === 'denied' && (
        <View style={styles.action}>
          <OpenSettingsButton />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: sizes.screenMargin, paddingTop: spacing.lg },
});
