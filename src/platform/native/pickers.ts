import { Contact, requestPermissionsAsync } from 'expo-contacts';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PickerService } from '../services';

const UNKNOWN_MIME_TYPE = 'application/octet-stream';

export const pickerService: PickerService = {
  pickImages: async (selectionLimit) => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
    });
    return (assets ?? []).map(({ uri, fileName, mimeType, fileSize, width, height }) => ({
      uri,
      name: fileName ?? '',
      mimeType: mimeType ?? UNKNOWN_MIME_TYPE,
      byteCount: fileSize ?? null,
      width,
      height,
    }));
  },

  // No type filter: Android's file providers label CSV files in too many ways.
  pickDocument: async () => {
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? UNKNOWN_MIME_TYPE,
      byteCount: asset.size ?? null,
    };
  },

  pickContact: async () => {
    if (!(await requestPermissionsAsync()).granted) return { outcome: 'denied' };
    const contact = await Contact.presentPicker();
    if (contact === null) return { outcome: 'cancelled' };
    const [name, phones] = await Promise.all([contact.getFullName(), contact.getPhones()]);
    return { outcome: 'picked', name, phones: phones.flatMap((phone) => phone.number ?? []) };
  },
};
