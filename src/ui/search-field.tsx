import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input, type InputHandle, type InputProps } from './input';
import { SPACE } from './tokens';

interface SearchFieldProps extends Omit<InputProps, 'ref'> {
  readonly value: string;
  readonly onChangeText: (query: string) => void;
}

const SEARCH_ICON = (
  <View style={{ paddingStart: SPACE.md }}>
    <Icon icon="Search" size={20} />
  </View>
);

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useLingui();
  const inputRef = useRef<InputHandle>(null);
  const eraseQuery = (): void => {
    props.onChangeText('');
    inputRef.current?.focus();
  };
  return (
    <Input
      placeholder={props.label}
      {...props}
      ref={inputRef}
      role="searchbox"
      // A placeholder cannot wrap.
      maxFontSizeMultiplier={1.4}
      enterKeyHint="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      leading={SEARCH_ICON}
      trailing={
        props.value !== '' && (
          <IconButton icon="X" size={18} label={t`Erase text`} onPress={eraseQuery} />
        )
      }
    />
  );
}
