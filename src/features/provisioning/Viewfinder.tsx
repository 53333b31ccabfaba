import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { useAppActivity } from '../../services/useAppActivity';
import { usePermission } from '../../services/usePermission';
import { ActionButton, ActionStack } from '../../ui/ActionButton';
import { AppText } from '../../ui/AppText';
import type { IconStyle } from '../../ui/Icon';
import { AnnouncedStatement } from '../../ui/Statement';
import { metrics, viewfinderColors } from '../../ui/theme';

interface ViewfinderProps {
  instruction: string;
  onCodeScanned: (text: string) => void;
}

const cameraIcon: IconStyle = { symbol: 'camera', color: 'secondaryText' };

/** Asks for the camera, and runs it only while this screen is visible. */
export function Viewfinder({ instruction, onCodeScanned }: ViewfinderProps): ReactNode {
  const { camera, system } = useServices();
  const { status, requestPermission } = usePermission(camera);
  const isFocused = useIsFocused();
  const [isInBackground, setIsInBackground] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  useAppActivity((activity) => setIsInBackground(activity === 'background'));
  useEffect(() => {
    if (status === 'undetermined') requestPermission().catch(() => setHasFailed(true));
  }, [status, requestPermission]);

  if (status === 'denied') {
    return (
      <>
        <AnnouncedStatement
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
        <AnnouncedStatement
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
            isActive={isFocused && !isInBackground}
            style={StyleSheet.absoluteFill}
            onCodeScanned={onCodeScanned}
            onError={() => setHasFailed(true)}
          />
        )}
        <View style={styles.frame} />
      </View>
      <AppText variant="subheadline" color="secondaryText" isCentered>
        {instruction}
      </AppText>
    </ActionStack>
  );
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
  frame: {
    width: '72%',
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: 24,
    borderColor: viewfinderColors.frame,
    pointerEvents: 'none',
  },
});
