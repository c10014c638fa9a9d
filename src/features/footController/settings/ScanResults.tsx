import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  ErrorText,
  Icon,
  ListRow,
  ScreenTitle,
  SectionLabel,
  Spinner,
} from '../../../components';
import type { MidiDevice } from '../../../platform/midi';
import { layoutStyles, sizes, spacing } from '../../../theme';
import { useFootControllerService } from '../contexts';

interface ScanResultsProps {
  devices: MidiDevice[];
  isScanning: boolean;
  onScan: () => void;
}

export function ScanResults({ devices, isScanning, onScan }: ScanResultsProps): ReactElement {
  const { t } = useTranslation();
  const { pairDevice } = useFootControllerService();
  const [pairingDeviceId, setPairingDeviceId] = useState<string | null>(null);
  const [hasPairingFailed, setHasPairingFailed] = useState(false);
  const isPairing = pairingDeviceId !== null;

  async function selectDevice(device: MidiDevice): Promise<void> {
    setPairingDeviceId(device.id);
    const isPaired = await pairDevice(device);
    setHasPairingFailed(!isPaired);
    setPairingDeviceId(null);
  }

  return (
    <ScrollView>
      <ScreenTitle title={t('footController.title')} />
      <SectionLabel>{t('footController.nearbyDevices')}</SectionLabel>
      {devices.map(device => (
        <ListRow
          key={device.id}
          title={device.name ?? t('footController.unnamedDevice')}
          leading={<Icon source={Bluetooth} />}
          trailing={
            device.id === pairingDeviceId ? (
              <Spinner />
            ) : (
              <AppText variant="label">{t('footController.pair')}</AppText>
            )
          }
          disabled={isPairing}
          onPress={() => selectDevice(device)}
        />
      ))}
      {isScanning && (
        <View aria-live="polite" style={[styles.footer, styles.progress]}>
          <Spinner color="textSecondary" />
          <AppText variant="caption" color="textSecondary" style={layoutStyles.fill}>
            {t('footController.scanning')}
          </AppText>
        </View>
      )}
      {!isScanning && !isPairing && (
        <View style={styles.footer}>
          {hasPairingFailed && <ErrorText message={t('footController.pairingFailed')} />}
          <Button variant="outlined" label={t('footController.scanAgain')} onPress={onScan} />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, padding: sizes.screenMargin },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
