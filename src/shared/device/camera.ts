import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { extensionOf } from '../lib/media-types';
import type { CapturedFile, MediaSource } from './camera.types';

// The picker reports seconds in a browser and milliseconds on a phone.
const UNITS_PER_SECOND = Platform.OS === 'web' ? 1 : 1000;

function capturedFile({
  type,
  uri,
  mimeType,
  duration,
}: ImagePickerAsset): CapturedFile {
  const isVideo = type === 'video';
  return {
    type: isVideo ? 'video' : 'photo',
    uri,
    extension: extensionOf(mimeType ?? '') ?? (isVideo ? 'mp4' : 'jpg'),
    durationSec:
      isVideo && duration && Number.isFinite(duration)
        ? duration / UNITS_PER_SECOND
        : null,
  };
}

/** Empty when cancelled; null when the camera is denied. */
export async function pickMedia(
  source: MediaSource,
  videoMaxDuration: number
): Promise<CapturedFile[] | null> {
  if (source !== 'library' && !(await requestCameraPermissionsAsync()).granted)
    return null;
  const { assets } = await (source === 'library'
    ? launchImageLibraryAsync({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
      })
    : launchCameraAsync({
        mediaTypes: [source === 'video' ? 'videos' : 'images'],
        videoMaxDuration,
      }));
  return (assets ?? []).map(capturedFile);
}

/** What the camera returned after Android had closed the app behind it. */
export async function takePendingMedia(): Promise<CapturedFile[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result
    ? (result.assets ?? []).map(capturedFile)
    : [];
}
