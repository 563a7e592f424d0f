import { useIsFocused } from '@react-navigation/native';
import { Freeze } from 'react-freeze';

/**
 * Holds back a FlashList's renders while its screen is covered. A covered screen has no size in a browser, so the list
 * would measure its rows as empty and leave them out.
 */
export function WhileShown({ children }) {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}
