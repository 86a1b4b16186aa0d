import { type ReactNode, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/theme';
import { useServices } from '@/hooks/use-runtime';
import { useTheme } from '@/hooks/use-theme';

import { IconButton, type IconButtonProps } from './button';
import { FieldFrame, type FieldProps, useFieldStyles } from './field-frame';
import { Icon } from './icon';
import { IsInSheetContext } from './sheet';
import { Text } from './text';

interface InputBoxProps extends TextInputProps {
  leading?: ReactNode;
  button?: IconButtonProps;
  isInvalid?: boolean;
}

function InputBox({ leading, button, isInvalid, onFocus, onBlur, ...props }: InputBoxProps): ReactNode {
  const styles = useFieldStyles();
  const { colors, scheme } = useTheme();
  const { SheetTextInput } = useServices();
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focusedBox,
        isInvalid && styles.invalidBox,
        button && styles.boxWithButton,
      ]}
    >
      {leading}
      <Input
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, props.multiline && styles.multilineInput]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {button && <IconButton color="muted" {...button} />}
    </View>
  );
}

export interface TextFieldProps extends FieldProps, TextInputProps {
  prefix?: string;
  /** Hides the text, with a button that reveals it. */
  isSecret?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  isOptional,
  prefix,
  isSecret,
  ...props
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const secretProps: InputBoxProps = {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    button: {
      icon: isRevealed ? 'eye-off-outline' : 'eye-outline',
      label: t(isRevealed ? 'fields.hideSecret' : 'fields.showSecret'),
      onPress: () => setIsRevealed(!isRevealed),
    },
  };
  const leading = prefix !== undefined && (
    <Text variant="strong" color="muted">
      {prefix}
    </Text>
  );
  return (
    <FieldFrame label={label} hint={hint} error={error} isOptional={isOptional}>
      <InputBox
        aria-label={label}
        isInvalid={Boolean(error)}
        leading={leading}
        {...(isSecret && secretProps)}
        {...props}
      />
    </FieldFrame>
  );
}

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const clearButton: IconButtonProps = {
    icon: 'close-circle',
    label: t('fields.clearSearch'),
    onPress: () => props.onChangeText(''),
  };
  return (
    <InputBox
      role="searchbox"
      aria-label={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search" size={18} color="muted" />}
      button={props.value === '' ? undefined : clearButton}
      {...props}
    />
  );
}
