import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { colors, Icon, IconButton } from '@/design-system';
import { getFontFamily } from '@/design-system/fonts';
import { typeScale } from '@/design-system/tokens';
import { MAX_QUERY_LENGTH } from '@/domain/search/searchEntries';
import { useTranslator } from '@/hooks/useTranslator';

interface SearchFieldProps {
  value: string;
  onChangeText: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField(inputProps: SearchFieldProps): ReactElement {
  const { t } = useTranslator();
  const label = t('common.search');
  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-card bg-control pl-4 pr-1">
      <Icon name="search" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        {...inputProps}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: 48,
          paddingHorizontal: 4,
          outlineStyle: 'solid',
          outlineWidth: 0,
          color: colors.text,
          fontFamily: getFontFamily(inputProps.value || label, 'regular'),
          fontSize: typeScale.body[0],
        }}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="x"
          variant="plain"
          label={t('search.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
