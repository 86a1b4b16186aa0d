import { type ReactNode, useEffect, useEffectEvent } from 'react';

import type { DatePickerProps, ImageViewerProps } from '@/platform/services';

import { showSystemDialog } from './system-dialog';

export function BrowserDatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(async () => {
    const date = await showSystemDialog<string>('Date picker', (close) => (
      <form action={(formData) => close(String(formData.get('date')))}>
        <label>
          {title}
          <input type="date" name="date" required defaultValue={value} min={minimumDate} max={maximumDate} />
        </label>
        <button>OK</button>
      </form>
    ));
    if (date === null) onClose();
    else onSelect(date);
  });
  useEffect(() => void openDialog(), []);
  return null;
}

export function BrowserImageViewer({ uri, onClose }: ImageViewerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    showSystemDialog('Image viewer', () => <img src={uri} alt="" />).then(onClose),
  );
  useEffect(() => void openDialog(), []);
  return null;
}
