// Finds what react-native-web accepts and a phone rejects or ignores.
import fs from 'node:fs';
import { StyleSheet } from 'react-native';
import styleAttributes from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes';

const ROLE_SOURCE_PATH = 'node_modules/react-native/Libraries/Components/View/ViewAccessibility.js';
const [ROLE_TYPE] = /export type Role =[^;]+/.exec(fs.readFileSync(ROLE_SOURCE_PATH, 'utf8'));
const CSS_LENGTH = /^-?[\d.]+(px|r?em|v[hw])$|^calc\(/;

const isScrollView = ({ type }) => type.endsWith('ScrollView');

/** @param node A rendered host view, as `toJSON` returns it. */
export function listViewFaults(node, ancestors = []) {
  if (typeof node === 'string') {
    return ancestors.at(-1).type === 'Text' ? [] : [`The string "${node}" is outside Text`];
  }
  const { role, style } = node.props;
  const faults = Object.entries(StyleSheet.flatten(style) ?? {})
    .filter(([name, value]) => !(name in styleAttributes) || CSS_LENGTH.test(value))
    .map(([name, value]) => `${node.type} has the unsupported style ${name}=${value}`);
  if (role && !ROLE_TYPE.includes(`'${role}'`)) faults.push(`role=${role} is unsupported`);
  // Touches follow the React tree, also out of a Modal.
  if (
    node.type === 'TextInput' &&
    ancestors.filter(isScrollView).some(({ props }) => !props.keyboardShouldPersistTaps)
  ) {
    faults.push(`A ScrollView above "${node.props['aria-label']}" lacks keyboardShouldPersistTaps`);
  }
  const children = node.children ?? [];
  return [...faults, ...children.flatMap((child) => listViewFaults(child, [...ancestors, node]))];
}
