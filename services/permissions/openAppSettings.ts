import { Linking } from 'react-native';

export function openAppSettings(): void {
  void Linking.openSettings();
}
