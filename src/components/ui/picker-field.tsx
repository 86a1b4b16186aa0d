import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/theme';

import { IconButton } from './button';
import { FieldFrame, type FieldProps, useFieldStyles } from './field-frame';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface PickerFieldProps extends FieldProps {
  valueText: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  onClear?: () => void;
}

/** Looks like a text field, and opens a picker when tapped. */
export function PickerField({
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  ...field
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...field}>
      <Row>
        <Touchable
          aria-label={[field.label, valueText].filter(Boolean).join(': ')}
          onPress={openPicker}
          pressedScale={0.99}
          style={[fieldStyles.box, Boolean(field.error) && fieldStyles.invalidBox, styles.box]}
        >
          <Text color={valueText === null ? 'muted' : 'text'} numberOfLines={1} grow>
            {valueText ?? placeholder}
          </Text>
          <Icon name={icon} size={18} color="muted" />
        </Touchable>
        {onClear && valueText !== null && (
          <IconButton icon="close-circle" color="muted" label={t('actions.clear')} onPress={onClear} />
        )}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ box: { flex: 1 } });
