export { Text as Letters } from 'react-native';
