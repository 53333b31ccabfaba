import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { useAppState } from '../../services/useAppState';
import { usePermission } from '../../services/usePermission';
import { ActionButton, ActionStack } from '../../ui/ActionButton';
import { AppText } from '../../ui/AppText';
import type { IconStyle } from '../../ui/Icon';
import { AnnouncedStatusHeader } from '../../ui/StatusHeader';
import { metrics, viewfinderColors } from '../../ui/theme';

interface ViewfinderProps {
  instruction: string;
  isPaused: boolean;
  onCodeScanned: (text: string) => void;
}

const cameraIcon: IconStyle = { symbol: 'camera', color: 'secondaryText' };

/** Asks for the camera, and runs it only while this screen is visible. */
export function Viewfinder({ instruction, isPaused, onCodeScanned }: ViewfinderProps): ReactNode {
  const { camera, system } = useServices();
  const { status, requestPermission } = usePermission(camera);
  const isFocused = useIsFocused();
  const [isInBackground, setIsInBackground] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  useAppState((appState) => setIsInBackground(appState === 'background'));
  useEffect(() => {
    if (status === 'undetermined' && !hasFailed)
      requestPermission().catch(() => setHasFailed(true));
  }, [status, hasFailed, requestPermission]);

  if (status === 'denied') {
    return (
      <>
        <AnnouncedStatusHeader
          icon={cameraIcon}
          title="The camera isn't allowed"
          message="Allow Button Relay to use the camera in Settings, or use a photo of the code."
        />
        <ActionButton label="Open Settings" isPrimary onPress={() => void system.openSettings()} />
      </>
    );
  }
  if (hasFailed) {
    return (
      <>
        <AnnouncedStatusHeader
          icon={cameraIcon}
          title="The camera couldn't start"
          message="Try again, or use a photo of the code."
        />
        <ActionButton label="Try again" isPrimary onPress={() => setHasFailed(false)} />
      </>
    );
  }
  return (
    <ActionStack>
      <View accessible role="img" aria-label="Camera viewfinder" style={styles.viewfinder}>
        {status === 'granted' && (
          <camera.CodeScanner
            isActive={isFocused && !isInBackground && !isPaused}
            style={StyleSheet.absoluteFill}
            onCodeScanned={onCodeScanned}
            onError={() => setHasFailed(true)}
          />
        )}
        <FrameCorners />
      </View>
      <AppText variant="subheadline" color="secondaryText" isCentered>
        {instruction}
      </AppText>
    </ActionStack>
  );
}

/** Draws one corner bracket four times, each rotated about the center of the frame. */
function FrameCorners(): ReactNode {
  return ['0deg', '90deg', '180deg', '270deg'].map((rotate) => (
    <View key={rotate} style={[styles.frame, { transform: [{ rotate }] }]}>
      <View style={styles.corner} />
    </View>
  ));
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: metrics.cornerRadius,
    backgroundColor: viewfinderColors.background,
  },
  frame: { position: 'absolute', inset: '16%', pointerEvents: 'none' },
  corner: {
    width: 48,
    height: 48,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: 20,
    borderColor: viewfinderColors.frame,
  },
});
