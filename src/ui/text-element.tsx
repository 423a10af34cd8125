export { Text as InlineElement, Text as ParagraphElement } from 'react-native';
