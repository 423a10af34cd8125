import type { KeyboardEvent } from 'react';
import type { ViewProps } from 'react-native';

import type { TouchableProps } from './touchable-props';

const GROUP_SELECTOR = '[role=radiogroup], [role=tablist]';
const OPTION_SELECTOR = ':is([role=radio], [role=tab]):not([aria-disabled=true])';

/** The radio button or tab that `key` leads to from `option`, wrapping at the ends of its group. */
function findNextOption(option: Element, key: string): HTMLElement | undefined {
  const group = option.closest(GROUP_SELECTOR);
  if (!group) return undefined;
  const options = [...group.querySelectorAll<HTMLElement>(OPTION_SELECTOR)];
  const index = options.findIndex((candidate) => candidate === option);
  const rightwardStep = getComputedStyle(group).direction === 'rtl' ? -1 : 1;
  const nextIndex = {
    ArrowRight: index + rightwardStep,
    ArrowLeft: index - rightwardStep,
    ArrowDown: index + 1,
    ArrowUp: index - 1,
    Home: 0,
    End: -1,
  }[key];
  return nextIndex === undefined ? undefined : options.at(nextIndex % options.length);
}

/** The keyboard behaviour of a control's role. react-native-web supplies it only for buttons. */
export function getKeyboardProps(props: TouchableProps): ViewProps {
  const { role = 'button', disabled, selectsOnFocus = true, onPress } = props;
  if (disabled) return { tabIndex: -1 };
  // Safari skips a button that has no explicit tabindex.
  if (role === 'button') return { tabIndex: props.tabIndex ?? 0 };

  const handleKeyDown = (event: KeyboardEvent): void => {
    if (event.altKey || event.ctrlKey || event.metaKey) return;
    if (event.key === 'Enter' || (event.key === ' ' && role !== 'link')) {
      event.preventDefault();
      if (!event.repeat) onPress();
      return;
    }
    const nextOption = findNextOption(event.currentTarget, event.key);
    if (!nextOption) return;
    event.preventDefault();
    nextOption.focus();
    if (selectsOnFocus && nextOption !== event.currentTarget) nextOption.click();
  };

  // A group is one Tab stop: its selected option.
  const isUnselectedOption =
    (role === 'radio' && !props['aria-checked']) || (role === 'tab' && !props['aria-selected']);
  return { tabIndex: props.tabIndex ?? (isUnselectedOption ? -1 : 0), onKeyDown: handleKeyDown };
}
