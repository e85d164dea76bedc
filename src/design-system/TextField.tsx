import type { ReactElement } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from './AppText';
import { getFontFamily } from './fonts';
import { colors, radii, typeScale } from './tokens';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'className'> {
  label: string;
  value: string;
  error?: string;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <AppText variant="caption">{label}</AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        {...inputProps}
        style={{
          minHeight: inputProps.multiline ? 104 : 50,
          paddingHorizontal: 16,
          paddingVertical: 12,
          borderRadius: radii.card,
          borderWidth: 1,
          borderColor: error ? colors.error : colors.border,
          backgroundColor: colors.control,
          color: colors.text,
          fontFamily: getFontFamily(inputProps.value || (inputProps.placeholder ?? ''), 'regular'),
          fontSize: typeScale.body[0],
          textAlignVertical: inputProps.multiline ? 'top' : 'center',
        }}
      />
      {error ? (
        <AppText variant="caption" color="error" role="alert">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}
