import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { CameraService, LocalFile } from '../types';
import { createPermissionService } from './permission';

const MAX_PHOTO_EDGE_PIXELS = 800;
const JPEG_QUALITY = 0.8;

async function downscalePhoto(photo: ImagePicker.ImagePickerAsset): Promise<LocalFile> {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(photo.width, photo.height));
  const image = await ImageManipulator.manipulate(photo.uri)
    .resize({ width: Math.round(photo.width * scale) })
    .renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return { uri, name: 'photo.jpg', type: 'image/jpeg' };
}

export const camera: CameraService = {
  ...createPermissionService(
    ImagePicker.getCameraPermissionsAsync,
    ImagePicker.requestCameraPermissionsAsync,
  ),

  async capturePhoto() {
    if ((await camera.requestPermission()) !== 'granted') return { status: 'denied' };
    try {
      const result = await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] });
      const photo = result.assets?.[0];
      if (!photo) return { status: 'cancelled' };
      return { status: 'captured', file: await downscalePhoto(photo) };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
